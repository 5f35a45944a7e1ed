package order

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/task"
)

const (
	acceptanceTimeout   = 5 * time.Minute
	expiryTaskType      = "order:expire"
	expiryCheckInterval = 500 * time.Millisecond
	expiryConcurrency   = 8
)

// errNotExpired rolls back the transaction of an expiry check that found nothing to do.
var errNotExpired = errors.New("order is not pending past acceptBy")

type orderReference struct {
	StoreID uuid.UUID `json:"storeId"`
	OrderID uuid.UUID `json:"orderId"`
}

// cancelExpiredOrders cancels every pending order whose acceptBy has passed. It does not depend on Redis.
func (s *Service) cancelExpiredOrders(ctx context.Context) error {
	rows, err := s.Database.AsSystem().ListExpiredOrders(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list expired orders: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(expiryConcurrency)
	for _, row := range rows {
		group.Go(func() error { return s.cancelIfExpired(ctx, orderReference{StoreID: row.StoreID, OrderID: row.ID}) })
	}
	return group.Wait()
}

func (s *Service) scheduleExpiry(tx *database.Tx, order *record) {
	tx.AfterCommit(func() {
		s.Tasks.Schedule(task.Task{
			Type:    expiryTaskType,
			ID:      order.ID.String(),
			Payload: orderReference{StoreID: order.StoreID, OrderID: order.ID},
			RunAt:   order.AcceptBy,
		})
	})
}

func (s *Service) cancelIfExpired(ctx context.Context, reference orderReference) error {
	_, err := s.editOrder(ctx, database.NewSystemCaller(reference.StoreID), reference.OrderID, func(e *editor) error {
		if !e.isExpired() {
			return errNotExpired
		}
		if err := e.cancelOrder(ctx, api.CancelReasonCodeMissed, "Not accepted within 5 minutes", nil); err != nil {
			return err
		}
		return s.pauseIfUnattended(ctx, e.tx, e.order.ID)
	})
	if errors.Is(err, errNotExpired) {
		return nil
	}
	return err
}

func (e *editor) isExpired() bool {
	return e.order.Status == pending && !e.tx.Now.Before(e.order.AcceptBy)
}
