package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

// record is an order's row with its items and events.
type record struct {
	db.Order
	items  []db.OrderItem
	events []db.OrderEvent
}

// reader loads records through the statements of one role. Row-level security hides other stores' orders.
type reader struct {
	queries  *db.Queries
	isPicker bool
}

func (s *Service) newReader(caller database.Caller) reader {
	return reader{queries: s.Database.As(caller), isPicker: caller.IsPicker()}
}

func (r reader) loadRecord(ctx context.Context, orderID uuid.UUID) (*record, error) {
	row, err := r.getOrder(ctx, orderID)
	if database.IsNoRows(err) {
		return nil, apperror.NewNotFound("order", orderID)
	}
	if err != nil {
		return nil, fmt.Errorf("read order %s: %w", orderID, err)
	}
	records, err := r.loadRecords(ctx, []db.Order{row})
	if err != nil {
		return nil, err
	}
	return &records[0], nil
}

// loadRecords adds the items and events to rows.
func (r reader) loadRecords(ctx context.Context, rows []db.Order) ([]record, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	records := make([]record, len(rows))
	orderIDs := make([]uuid.UUID, len(rows))
	recordsByID := make(map[uuid.UUID]*record, len(rows))
	for index, row := range rows {
		records[index].Order, orderIDs[index] = row, row.ID
		recordsByID[row.ID] = &records[index]
	}

	items, err := r.listItems(ctx, orderIDs)
	if err != nil {
		return nil, fmt.Errorf("list order items: %w", err)
	}
	for orderID, orderItems := range groupByOrder(items, func(item *db.OrderItem) uuid.UUID { return item.OrderID }) {
		recordsByID[orderID].items = orderItems
	}
	events, err := r.listEvents(ctx, orderIDs)
	if err != nil {
		return nil, fmt.Errorf("list order events: %w", err)
	}
	for orderID, orderEvents := range groupByOrder(events, func(event *db.OrderEvent) uuid.UUID { return event.OrderID }) {
		recordsByID[orderID].events = orderEvents
	}
	return records, nil
}

// groupByOrder splits rows that are sorted by order, without copying them.
func groupByOrder[Row any](rows []Row, getOrderID func(*Row) uuid.UUID) map[uuid.UUID][]Row {
	groups := map[uuid.UUID][]Row{}
	for start, end := 0, 0; start < len(rows); start = end {
		orderID := getOrderID(&rows[start])
		for end < len(rows) && getOrderID(&rows[end]) == orderID {
			end++
		}
		groups[orderID] = rows[start:end:end]
	}
	return groups
}

func (r reader) getOrder(ctx context.Context, orderID uuid.UUID) (db.Order, error) {
	if !r.isPicker {
		return r.queries.GetOrder(ctx, orderID)
	}
	row, err := r.queries.GetPickerOrder(ctx, orderID)
	return db.Order(row), err
}

func (r reader) listItems(ctx context.Context, orderIDs []uuid.UUID) ([]db.OrderItem, error) {
	if !r.isPicker {
		return r.queries.ListOrderItems(ctx, orderIDs)
	}
	rows, err := r.queries.ListPickerOrderItems(ctx, orderIDs)
	items := make([]db.OrderItem, len(rows))
	for index, row := range rows {
		items[index] = db.OrderItem(row)
	}
	return items, err
}

func (r reader) listEvents(ctx context.Context, orderIDs []uuid.UUID) ([]db.OrderEvent, error) {
	if !r.isPicker {
		return r.queries.ListOrderEvents(ctx, orderIDs)
	}
	return r.queries.ListPickerOrderEvents(ctx, orderIDs)
}
