// Package metrics exposes an instance's Prometheus metrics.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDuration  *prometheus.HistogramVec
	requestsInFlight *prometheus.GaugeVec
}

// New returns the collectors of the process, its HTTP requests and its connection pool.
func New(getPoolStats func() *pgxpool.Stat) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "pickbay_database_connections_in_use", Help: "Connections acquired from the pool.",
	}, func() float64 { return float64(getPoolStats().AcquiredConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "pickbay_database_wait_seconds_total", Help: "Time spent waiting for a free connection.",
	}, func() float64 { return getPoolStats().EmptyAcquireWaitTime().Seconds() })

	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "pickbay_http_request_duration_seconds",
			Help:    "Duration of finished requests.",
			Buckets: []float64{0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5},
		}, []string{"route", "status"}),
		requestsInFlight: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "pickbay_http_requests_in_flight", Help: "Running requests; for GET /orders/stream, the open streams.",
		}, []string{"route"}),
	}
}

// StartRequest counts a running request. route is a pattern, never a URL, so that the labels stay bounded.
func (m *Metrics) StartRequest(route string) {
	m.requestsInFlight.WithLabelValues(route).Inc()
}

// FinishRequest records the outcome of a request that StartRequest counted.
func (m *Metrics) FinishRequest(route string, status int, duration time.Duration) {
	m.requestsInFlight.WithLabelValues(route).Dec()
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler of GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
