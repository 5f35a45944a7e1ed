package order

import (
	"context"
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/paging"
)

// sortKey is an order's position in a tab.
type sortKey struct {
	Time   time.Time `json:"t"`
	Number int64     `json:"n"`
}

var (
	lowestSortKey  = sortKey{}
	highestSortKey = sortKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), Number: math.MaxInt64}
)

// pageQuery has the fields of each tab statement's parameters, so it converts to any of them.
type pageQuery struct {
	StoreID      uuid.UUID
	CursorTime   time.Time
	CursorNumber int64
	RowLimit     int32
}

type tabDefinition struct {
	isForPicker bool
	firstKey    sortKey
	getSortTime func(order db.Order) time.Time
}

var tabDefinitions = map[api.OrderTab]tabDefinition{
	api.OrderTabPending:    {false, lowestSortKey, func(order db.Order) time.Time { return order.AcceptBy }},
	api.OrderTabActive:     {false, lowestSortKey, func(order db.Order) time.Time { return *order.ReadyBy }},
	api.OrderTabDispatched: {false, highestSortKey, func(order db.Order) time.Time { return *order.DispatchedAt }},
	api.OrderTabCancelled:  {false, highestSortKey, func(order db.Order) time.Time { return *order.CancelledAt }},
	api.OrderTabHistory:    {false, highestSortKey, func(order db.Order) time.Time { return order.PlacedAt }},
	api.OrderTabPreparing:  {true, lowestSortKey, func(order db.Order) time.Time { return *order.ReadyBy }},
	api.OrderTabPacked:     {true, lowestSortKey, func(order db.Order) time.Time { return *order.ReadyBy }},
	api.OrderTabCompleted:  {true, highestSortKey, func(order db.Order) time.Time { return *order.PackedAt }},
}

// GetOrder returns one order that the caller may see.
func (s *Service) GetOrder(ctx context.Context, caller database.Caller, orderID uuid.UUID) (api.Order, error) {
	order := &record{}
	if err := s.Database.ReadAll(ctx, caller, newRecordReads(ctx, caller.Role, orderID, order)...); err != nil {
		return api.Order{}, fmt.Errorf("read order %s: %w", orderID, err)
	}
	return presentOrder(order, caller), nil
}

// ListOrders returns one page of a tab.
func (s *Service) ListOrders(ctx context.Context, caller database.Caller, params api.ListOrdersParams) (api.OrderPage, error) {
	tab := tabDefinitions[params.Tab]
	if tab.isForPicker != caller.IsPicker() {
		return api.OrderPage{}, apperror.New(apperror.KindForbidden, "forbidden", "tab %s belongs to another role", params.Tab)
	}
	cursor, err := paging.DecodeCursor(params.Cursor, tab.firstKey)
	if err != nil {
		return api.OrderPage{}, err
	}
	limit := paging.GetLimit(params.Limit, paging.DefaultLimit)

	rows, err := listTab(ctx, s.Database.As(caller), params, pageQuery{caller.StoreID, cursor.Time, cursor.Number, limit + 1})
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("list %s orders: %w", params.Tab, err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, limit, func(row db.Order) sortKey {
		return sortKey{Time: tab.getSortTime(row), Number: row.Number}
	})
	if err != nil {
		return api.OrderPage{}, err
	}
	records, err := s.loadRecords(ctx, caller, rows)
	if err != nil {
		return api.OrderPage{}, err
	}

	page := api.OrderPage{Items: make([]api.Order, len(records)), NextCursor: nextCursor}
	for index := range records {
		page.Items[index] = presentOrder(&records[index], caller)
	}
	return page, nil
}

func listTab(ctx context.Context, queries *db.Queries, params api.ListOrdersParams, query pageQuery) ([]db.Order, error) {
	switch params.Tab {
	case api.OrderTabPending:
		return queries.ListPendingOrders(ctx, db.ListPendingOrdersParams(query))
	case api.OrderTabActive:
		return queries.ListActiveOrders(ctx, db.ListActiveOrdersParams(query))
	case api.OrderTabDispatched:
		return queries.ListDispatchedOrders(ctx, db.ListDispatchedOrdersParams(query))
	case api.OrderTabCancelled:
		return queries.ListCancelledOrders(ctx, db.ListCancelledOrdersParams(query))
	case api.OrderTabPreparing, api.OrderTabPacked:
		return convertPickerOrders(queries.ListOpenPickerOrders(ctx, db.ListOpenPickerOrdersParams{
			Status: api.OrderStatus(params.Tab), CursorTime: query.CursorTime, CursorNumber: query.CursorNumber, RowLimit: query.RowLimit,
		}))
	case api.OrderTabCompleted:
		return convertPickerOrders(queries.ListFinishedPickerOrders(ctx, db.ListFinishedPickerOrdersParams{
			CursorTime: query.CursorTime, CursorNumber: query.CursorNumber, RowLimit: query.RowLimit,
		}))
	default:
		return listHistory(ctx, queries, strings.TrimSpace(params.Search), query)
	}
}

func listHistory(ctx context.Context, queries *db.Queries, search string, query pageQuery) ([]db.Order, error) {
	if search == "" {
		return queries.ListOrderHistory(ctx, db.ListOrderHistoryParams{
			StoreID: query.StoreID, CursorNumber: query.CursorNumber, RowLimit: query.RowLimit,
		})
	}
	if number, err := strconv.ParseInt(strings.TrimPrefix(search, "#"), 10, 64); err == nil {
		return queries.FindOrdersByNumber(ctx, db.FindOrdersByNumberParams{StoreID: query.StoreID, Number: number})
	}
	return queries.FindOrdersByCustomerName(ctx, db.FindOrdersByCustomerNameParams{
		StoreID: query.StoreID, NamePrefix: search, CursorNumber: query.CursorNumber, RowLimit: query.RowLimit,
	})
}

func convertPickerOrders(rows []db.PickerOrder, err error) ([]db.Order, error) {
	orders := make([]db.Order, len(rows))
	for index, row := range rows {
		orders[index] = db.Order(row)
	}
	return orders, err
}
