package database_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/config"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
)

func startServerWithOneConnection(t *testing.T) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t, func(settings *config.Config) { settings.DatabaseMaxConnections = 1 })
}

func queryConnection[T any](t *testing.T, server *apitest.Server, sql string) T {
	t.Helper()
	var value T
	require.NoError(t, server.Database.GetPool().QueryRow(t.Context(), sql).Scan(&value))
	return value
}

func newOrderRead(ctx context.Context, orderID uuid.UUID, order *db.Order) database.Read {
	return func(queries *db.Queries) (err error) {
		*order, err = queries.GetOrder(ctx, orderID)
		return err
	}
}

func TestConnectionKeepsNoRoleOrStoreOfItsLastCaller(t *testing.T) {
	server := startServerWithOneConnection(t)
	store := server.CreateStore(fixture.Options{})
	productPath := "/products/" + store.Products[0].ID.String()
	const callerSQL = "SELECT concat(current_user, current_store_id(), current_member_id())"

	for name, sendRequest := range map[string]func(){
		"read":         func() { store.AsPicker.Get("/orders?tab=preparing").RequireSuccess() },
		"refused read": func() { store.AsPicker.Get("/orders/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found") },
		"write":        func() { store.AsRetailer.Patch(productPath, api.ProductUpdate{Name: new("Tea")}).RequireSuccess() },
		"refused write": func() {
			store.AsRetailer.Delete("/products/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
		},
	} {
		sendRequest()

		assert.Equal(t, "pickbay_system", queryConnection[string](t, server, callerSQL), name)
	}
}

func TestLoadWithoutARoleReadsNothing(t *testing.T) {
	server := startServerWithOneConnection(t)
	store, otherStore := server.CreateStore(fixture.Options{}), server.CreateStore(fixture.Options{})
	var order db.Order
	load := database.Load{Reads: []database.Read{newOrderRead(t.Context(), otherStore.PlaceOrder(api.FulfilmentPickup).ID, &order)}}
	caller := database.Caller{Role: database.RoleRetailer, StoreID: store.ID}

	_, err := database.LoadAndWriteStore(t.Context(), server.Database, caller, load, func(*database.Tx) (any, error) { return nil, nil })

	require.ErrorContains(t, err, `role "" does not exist`)
	assert.Zero(t, order.ID)
}

func TestTransactionOfACallerWithoutARoleReadsNothing(t *testing.T) {
	server := startServerWithOneConnection(t)
	orderID := server.CreateStore(fixture.Options{}).PlaceOrder(api.FulfilmentPickup).ID

	_, err := database.Write(t.Context(), server.Database, database.Caller{}, func(tx *database.Tx) (db.Order, error) {
		return tx.AsCaller().GetOrder(t.Context(), orderID)
	})

	assert.ErrorContains(t, err, `role "" does not exist`)
}

func TestReadOfAMissingRowKeepsItsStatementsPrepared(t *testing.T) {
	server := startServerWithOneConnection(t)

	server.CreateStore(fixture.Options{}).AsRetailer.Get("/orders/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")

	assert.True(t, queryConnection[bool](t, server, "SELECT EXISTS (SELECT FROM pg_prepared_statements WHERE statement LIKE '-- name: GetOrder %')"))
}

func TestLoadOfAMissingRowKeepsItsStatementsPrepared(t *testing.T) {
	server := startServerWithOneConnection(t)

	server.CreateStore(fixture.Options{}).AsRetailer.Delete("/products/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")

	assert.True(t, queryConnection[bool](t, server, "SELECT EXISTS (SELECT FROM pg_prepared_statements WHERE statement LIKE '-- name: LockStore %')"))
}
