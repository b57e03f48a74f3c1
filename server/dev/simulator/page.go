package simulator

import (
	"bytes"
	"context"
	"embed"
	"html/template"
	"net/http"
	"slices"
	"time"
)

//go:embed page
var pageFiles embed.FS

var pageTemplate = template.Must(template.ParseFS(pageFiles, "page/*.html"))

// Entry is a push, mail or command in the lists of the page.
type Entry struct {
	Label     string
	Recipient string
	Title     string
	Text      string
}

// Activity is what the fake senders recorded, newest first.
type Activity struct {
	Pushes   []Entry
	Mails    []Entry
	Commands []Entry
}

// Controls are the parts of the dev server that the page uses.
type Controls interface {
	AdvanceClock(ctx context.Context, duration time.Duration) error
	GetActivity(ctx context.Context) (Activity, error)
}

type page struct {
	*Simulator
	controls Controls
}

type pageData struct {
	Now     time.Time
	Watches []Watch
	Watch   Watch
	Activity
}

// RegisterRoutes adds the page at /dev/, its assets and its form actions.
func (s *Simulator) RegisterRoutes(mux *http.ServeMux, controls Controls) {
	p := page{s, controls}
	mux.HandleFunc("GET /dev/{$}", p.renderPage)
	mux.Handle("GET /dev/page/", http.StripPrefix("/dev", http.FileServerFS(pageFiles)))
	mux.HandleFunc("POST /dev/watches", p.handleAddWatch)
	mux.HandleFunc("POST /dev/watches/{imei}/{action}", p.handleAction)
}

// renderPage shows the watch that ?imei= names, or else the first one.
func (p page) renderPage(w http.ResponseWriter, r *http.Request) {
	data := pageData{Now: p.clock.Now(), Watches: p.ListWatches()}
	if len(data.Watches) == 0 {
		http.Error(w, "the simulator has no watch", http.StatusNotFound)
		return
	}
	imei := r.URL.Query().Get("imei")
	data.Watch = data.Watches[max(0, slices.IndexFunc(data.Watches, func(watch Watch) bool { return watch.IMEI == imei }))]

	var content bytes.Buffer
	var err error
	if data.Activity, err = p.controls.GetActivity(r.Context()); err == nil {
		err = pageTemplate.ExecuteTemplate(&content, "page.html", data)
	}
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("Content-Security-Policy", "default-src 'self'")
	_, _ = content.WriteTo(w)
}

func (p page) handleAddWatch(w http.ResponseWriter, r *http.Request) {
	watch, err := p.AddWatch(r.Context())
	if err != nil {
		http.Error(w, err.Error(), http.StatusConflict)
		return
	}
	http.Redirect(w, r, "/dev/?imei="+watch.IMEI, http.StatusSeeOther)
}
