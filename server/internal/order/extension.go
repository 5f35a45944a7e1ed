package order

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/database"
)

// ExtendOrder moves an open order's readyBy later by minutes.
func (s *Service) ExtendOrder(ctx context.Context, caller database.Caller, orderID uuid.UUID, minutes int32) (api.Order, error) {
	return s.editOrder(ctx, caller, orderID, func(e *editor) error {
		if err := checkAction(e.order, caller, api.OrderActionExtendTime); err != nil {
			return err
		}
		e.order.ReadyBy = new(e.order.ReadyBy.Add(time.Duration(minutes) * time.Minute))
		return e.appendChange(api.OrderChange{Kind: api.OrderChangeKindTimeExtended, Minutes: minutes})
	})
}
