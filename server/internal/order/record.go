package order

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"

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

// newRecordReads returns the reads that fill order. Row-level security hides other stores' orders.
func newRecordReads(ctx context.Context, role database.Role, orderID uuid.UUID, order *record) []database.Read {
	readRow := func(queries *db.Queries) (err error) {
		if order.Order, err = getOrderRow(ctx, queries, role, orderID); database.IsNoRows(err) {
			return apperror.NewNotFound("order", orderID)
		}
		return err
	}
	orderIDs := []uuid.UUID{orderID}
	return []database.Read{readRow, newItemsRead(ctx, role, orderIDs, &order.items), newEventsRead(ctx, role, orderIDs, &order.events)}
}

// loadRecords adds the items and events to rows.
func (s *Service) loadRecords(ctx context.Context, caller database.Caller, rows []db.Order) ([]record, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	orderIDs := make([]uuid.UUID, len(rows))
	for index := range rows {
		orderIDs[index] = rows[index].ID
	}
	var items []db.OrderItem
	var events []db.OrderEvent
	err := s.Database.ReadAll(ctx, caller, newItemsRead(ctx, caller.Role, orderIDs, &items), newEventsRead(ctx, caller.Role, orderIDs, &events))
	if err != nil {
		return nil, fmt.Errorf("list order items and events: %w", err)
	}

	itemsByOrder := groupByOrder(items, func(item *db.OrderItem) uuid.UUID { return item.OrderID })
	eventsByOrder := groupByOrder(events, func(event *db.OrderEvent) uuid.UUID { return event.OrderID })
	records := make([]record, len(rows))
	for index, row := range rows {
		records[index] = record{Order: row, items: itemsByOrder[row.ID], events: eventsByOrder[row.ID]}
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

func getOrderRow(ctx context.Context, queries *db.Queries, role database.Role, orderID uuid.UUID) (db.Order, error) {
	if role != database.RolePicker {
		return queries.GetOrder(ctx, orderID)
	}
	row, err := queries.GetPickerOrder(ctx, orderID)
	return db.Order(row), err
}

func newItemsRead(ctx context.Context, role database.Role, orderIDs []uuid.UUID, items *[]db.OrderItem) database.Read {
	return func(queries *db.Queries) (err error) {
		if role != database.RolePicker {
			*items, err = queries.ListOrderItems(ctx, orderIDs)
			return err
		}
		rows, err := queries.ListPickerOrderItems(ctx, orderIDs)
		*items = make([]db.OrderItem, len(rows))
		for index, row := range rows {
			(*items)[index] = db.OrderItem(row)
		}
		return err
	}
}

func newEventsRead(ctx context.Context, role database.Role, orderIDs []uuid.UUID, events *[]db.OrderEvent) database.Read {
	return func(queries *db.Queries) (err error) {
		if role == database.RolePicker {
			*events, err = queries.ListPickerOrderEvents(ctx, orderIDs)
		} else {
			*events, err = queries.ListOrderEvents(ctx, orderIDs)
		}
		// No index has this order, and a sort in PostgreSQL costs several times as much.
		slices.SortFunc(*events, func(first, second db.OrderEvent) int {
			return cmp.Or(bytes.Compare(first.OrderID[:], second.OrderID[:]), cmp.Compare(first.EventIndex, second.EventIndex))
		})
		return err
	}
}
