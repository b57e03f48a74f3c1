<!doctype html>
{{- $base := printf "/dev/watches/%s" .Watch.IMEI}}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kinbell watch simulator</title>
    <link rel="icon" href="/dev/page/bell.svg" />
    <link rel="stylesheet" href="/dev/page/style.css" />
    <script type="module" src="/dev/page/script.js"></script>
  </head>
  <body>
    <header>
      <h1><img src="/dev/page/bell.svg" alt="" /> Kinbell <span>watch simulator</span></h1>
      <form class="row" method="post" action="{{$base}}/clock" data-success="Clock advanced">
        <time id="clock" data-live>{{(.Watch.GetLocalTime .Now).Format "Mon, Jan 2, 3:04 PM MST"}}</time>
        <button name="minutes" value="1">+1 min</button>
        <button name="minutes" value="5">+5 min</button>
        <button name="minutes" value="61">+61 min</button>
        <button name="minutes" value="1440">+1 day</button>
      </form>
    </header>

    <nav class="row" id="watches" aria-label="Watches" data-live>
      {{- range .Watches}}
      <a href="/dev/?imei={{.IMEI}}" {{if eq .IMEI $.Watch.IMEI}}aria-current="page"{{end}}>
        {{- if .IsPaired}}{{.WearerName}}{{else}}Unpaired …{{slice .IMEI 11}}{{end -}}
      </a>
      {{- end}}
      <form method="post" action="/dev/watches"><button>+ New watch</button></form>
    </nav>

    <main>
      <div class="column">
        <section class="device">
          <div class="watch"><div class="face" id="face" data-live>{{template "face" .}}</div></div>
          <p class="imei">IMEI <b data-testid="imei">{{.Watch.IMEI}}</b></p>
          <form class="row" method="post" action="{{$base}}/sos" data-success="Alert raised">
            <button class="sos" name="kind" value="emergency">SOS</button>
            <button class="help" name="kind" value="help">Help</button>
          </form>
        </section>
        <section>
          <h2>Automation</h2>
          <form method="post" action="{{$base}}/automation" data-success="Saved" data-submit-on-change>
            <label class="check">
              <input type="checkbox" name="reportsAutomatically" {{if .Watch.Settings.ReportsAutomatically}}checked{{end}} />
              <span>Report every minute<small>Vitals and location, or the pairing request. Turn off to go offline.</small></span>
            </label>
            <label class="check">
              <input type="checkbox" name="answersCommands" {{if .Watch.Settings.AnswersCommands}}checked{{end}} />
              <span>Answer commands<small>Confirms delivery of messages and answers “Locate now”.</small></span>
            </label>
          </form>
          <div id="rights" data-live>{{template "rights" .}}</div>
        </section>
      </div>

      <div class="column">
        <section>
          <h2>Send from the watch</h2>
          {{- with .Watch.Settings}}
          <form class="fields" method="post" action="{{$base}}/vitals" data-success="Vitals sent">
            <label>Battery %<input type="number" name="batteryPct" min="0" max="100" required value="{{.GetBatteryPct}}" /></label>
            <label>Cell bars<input type="number" name="bars" min="0" max="4" required value="{{.CellBars}}" /></label>
            <div>
              <label class="check"><input type="checkbox" name="charging" {{if .IsCharging}}checked{{end}} />Charging</label>
              <label class="check"><input type="checkbox" name="wifi" {{if .HasWifi}}checked{{end}} />Wi-Fi</label>
            </div>
            <button class="primary">Send vitals</button>
          </form>
          <form class="fields" method="post" action="{{$base}}/location" data-success="Location sent">
            <label>Latitude<input type="number" name="lat" step="any" min="-90" max="90" required value="{{.Lat}}" /></label>
            <label>Longitude<input type="number" name="lng" step="any" min="-180" max="180" required value="{{.Lng}}" /></label>
            <label>
              Source
              <select name="source">
                <option value="gps">GPS</option>
                <option value="wifi" {{if eq .Source "wifi"}}selected{{end}}>Wi-Fi</option>
              </select>
            </label>
            <button class="primary">Send fix</button>
          </form>
          {{- end}}
          <form class="fields" method="post" action="{{$base}}/text" data-success="Message sent" data-reset>
            <label class="wide">Message<input name="text" required autocomplete="off" /></label>
            <button class="primary">Send text</button>
            <button formaction="{{$base}}/audio" formnovalidate>Send audio</button>
          </form>
        </section>
        <section>
          <h2>Received messages</h2>
          <ul id="messages" data-live>{{template "messages" .}}</ul>
        </section>
        <section>
          <h2>Today’s tasks</h2>
          <ul id="tasks" data-live>{{template "tasks" .}}</ul>
        </section>
      </div>

      <div class="column">
        <section>
          <h2>Pushes</h2>
          <ul id="pushes" tabindex="0" data-live>{{template "entries" .Pushes}}</ul>
        </section>
        <section>
          <h2>Mail</h2>
          <ul id="mail" tabindex="0" data-live>{{template "entries" .Mails}}</ul>
        </section>
        <section>
          <h2>Commands to watches</h2>
          <ul id="commands" tabindex="0" data-live>{{template "entries" .Commands}}</ul>
        </section>
      </div>
    </main>
    <output id="toast" hidden></output>
  </body>
</html>
