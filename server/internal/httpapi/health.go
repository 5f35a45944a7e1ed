package httpapi

import (
	"context"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness checks only PostgreSQL, because orders keep flowing without Redis, SMTP or the object store.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Database.Ping(ctx); err != nil {
		return nil, apperror.New(apperror.KindUnavailable, "unavailable", "PostgreSQL is unreachable")
	}
	return api.GetReadiness204Response{}, nil
}
