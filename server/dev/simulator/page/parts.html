{{define "face"}}
{{- with .Watch}}
{{- if not .IsPaired}}
<small>Pairing code</small>
<strong class="code" data-testid="pairing-code">{{or .PairingCode "······"}}</strong>
<form method="post" action="/dev/watches/{{.IMEI}}/pairing" data-success="Pairing record sent"><button>Refresh</button></form>
{{- else if and .Alert (eq .Alert.Status "open")}}
<strong class="danger">Alert sent</strong><small>Waiting for your circle</small>
{{- else if and .Alert (eq .Alert.Status "acknowledged")}}
<strong class="good">Help is coming</strong><small>{{or .Alert.HandlerName "Someone"}} is handling it</small>
{{- else}}
<small>{{.WearerName}}</small>
<strong class="code">{{(.GetLocalTime $.Now).Format "3:04"}}</strong>
<span class="good">{{.Settings.GetBatteryPct}}%{{if .Settings.IsCharging}} · charging{{end}}</span>
{{- end}}
{{- end}}
{{end}}

{{define "rights"}}
{{- if .Watch.IsPaired}}{{with .Watch.Rights}}
<h2>Rights from the admin</h2>
<p class="row">
  <span class="badge {{if .ReceiveMessages}}success{{end}}">Messages {{if .ReceiveMessages}}on{{else}}off{{end}}</span>
  <span class="badge {{if .SendAudio}}success{{end}}">Audio {{if .SendAudio}}on{{else}}off{{end}}</span>
  <span class="badge {{if .ShareLocation}}success{{end}}">Location {{if .ShareLocation}}on{{else}}off{{end}}</span>
</p>
{{- end}}{{end}}
{{end}}

{{define "messages"}}
{{- range .Watch.Messages}}
<li class="row">
  <p class="grow">{{.Text}}<small>{{.SenderName}}</small></p>
  {{- if eq .Status "acknowledged"}}
  <span class="badge success">Acknowledged</span>
  {{- else}}
  <form class="row" method="post" action="/dev/watches/{{$.Watch.IMEI}}/ack" data-success="Receipt sent">
    <input type="hidden" name="messageId" value="{{.MessageID}}" />
    {{- if eq .Status "sent"}}<button formaction="/dev/watches/{{$.Watch.IMEI}}/delivered">Mark delivered</button>{{end}}
    <button>Acknowledge</button>
  </form>
  {{- end}}
</li>
{{- else}}
<li class="empty">Messages that the circle sends appear here.</li>
{{- end}}
{{end}}

{{define "tasks"}}
{{- range .Watch.ListTasks .Now}}
<li class="row">
  <time>{{.Time}}</time>
  <p class="grow">{{.Title}}{{with .Note}}<small>{{.}}</small>{{end}}</p>
  {{- if .IsDone}}
  <span class="badge success">Done</span>
  {{- else}}
  <form method="post" action="/dev/watches/{{$.Watch.IMEI}}/taskDone" data-success="Task completed">
    <input type="hidden" name="taskId" value="{{.TaskID}}" />
    <input type="hidden" name="date" value="{{.Date}}" />
    <button>Mark done</button>
  </form>
  {{- end}}
</li>
{{- else}}
<li class="empty">Tasks from the planner appear here.</li>
{{- end}}
{{end}}

{{define "entries"}}
{{- range .}}
<li>
  <p class="row">{{with .Label}}<span class="badge" data-label="{{.}}">{{.}}</span>{{end}}<small>to {{.Recipient}}</small></p>
  {{with .Title}}<b>{{.}}</b>{{end}}
  <p class="text">{{.Text}}</p>
</li>
{{- else}}
<li class="empty">None since the server started.</li>
{{- end}}
{{end}}
