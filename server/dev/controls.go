package main

import (
	"encoding/json"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"pickbay/server/dev/fixture"
	"pickbay/server/dev/standin"
	"pickbay/server/internal/app"
)

// devControls serves the /dev routes, which the preview and the browser tests use.
type devControls struct {
	instance *app.App
	clock    *standin.OffsetClock
	mailbox  *standin.Mailbox
	owner    *pgxpool.Pool
	// demoStoreID is nil on a throwaway database.
	demoStoreID *uuid.UUID
}

func (d devControls) wrapRouter(router http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", router)
	mux.HandleFunc("GET /dev/demo", serveJSON(d.getDemo))
	mux.HandleFunc("GET /dev/clock", serveJSON(d.getClock))
	mux.HandleFunc("POST /dev/clock", serveJSON(d.advanceClock))
	mux.HandleFunc("POST /dev/stores", serveJSON(d.createStore))
	mux.HandleFunc("GET /dev/mail", serveJSON(func(*http.Request) (any, error) { return d.mailbox.ListMessages(), nil }))
	return mux
}

func (d devControls) getDemo(*http.Request) (any, error) {
	return map[string]*uuid.UUID{"storeId": d.demoStoreID}, nil
}

func (d devControls) createStore(request *http.Request) (any, error) {
	var options fixture.Options
	if err := json.NewDecoder(request.Body).Decode(&options); err != nil {
		return nil, err
	}
	return fixture.CreateStore(request.Context(), d.owner, d.clock.Now(), options)
}

func serveJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		result, err := handle(request)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(result)
	}
}
