package demo_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/demo"
	"pickbay/server/dev/fixture"
	"pickbay/server/dev/standin"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/app"
)

func TestDemoData(t *testing.T) {
	server := apitest.StartServer(t)
	accounts, err := fixture.ReadAccounts("../../../dev/accounts.json")
	require.NoError(t, err)
	clock := standin.NewOffsetClock()
	clock.SetTime(apitest.StartTime)
	offsetBeforeSeeding := clock.GetOffset()
	instance, err := app.New(t.Context(), server.Config, clock, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	seeder := demo.Seeder{App: instance, Owner: server.Owner, Clock: clock, Accounts: accounts}

	storeID, err := seeder.EnsureSeeded(t.Context())
	require.NoError(t, err)

	t.Run("has an order in every status", func(t *testing.T) {
		assert.Equal(t, 7, apitest.QueryValue[int](server, "SELECT count(DISTINCT status) FROM orders"))
	})
	t.Run("has a wallet transaction of every type", func(t *testing.T) {
		assert.Equal(t, 4, apitest.QueryValue[int](server, "SELECT count(DISTINCT type) FROM wallet_transactions"))
	})
	t.Run("has no event in the future", func(t *testing.T) {
		assert.False(t, apitest.QueryValue[time.Time](server, "SELECT max(occurred_at) FROM order_events").After(clock.Now()))
	})
	t.Run("restores the clock", func(t *testing.T) {
		assert.Equal(t, offsetBeforeSeeding, clock.GetOffset())
	})
	t.Run("gives the new retailer an empty store", func(t *testing.T) {
		client := server.SignIn(accounts.Accounts.NewRetailer, api.AccountRoleRetailer)
		assert.Equal(t, api.SetupProgress{}, apitest.Decode[api.Dashboard](client.Get("/dashboard")).Setup)
	})
	t.Run("is created once", func(t *testing.T) {
		secondStoreID, err := seeder.EnsureSeeded(t.Context())
		require.NoError(t, err)
		assert.Equal(t, storeID, secondStoreID)
	})
}
