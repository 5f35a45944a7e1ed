package store_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func listStores(store *apitest.Store, query string) api.StorePage {
	return apitest.Decode[api.StorePage](store.AsMarketplace.Get("/marketplace/stores" + query))
}

func TestMarketplaceHidesStoresThatTakeNoOrders(t *testing.T) {
	server, openStore := startStore(t, "UTC")
	updateStore(server.CreateStore(fixture.Options{}), object{"paused": true})
	updateStore(server.CreateStore(fixture.Options{}), object{"closedToday": true})
	server.CreateStore(fixture.Options{IsEmpty: true})

	page := listStores(openStore, "")

	require.Len(t, page.Items, 1)
	assert.Equal(t, openStore.ID, page.Items[0].ID)
}

func TestMarketplaceEstimateIncludesBusyMinutes(t *testing.T) {
	_, store := startStore(t, "UTC")
	updateStore(store, object{"busyMode": true, "busyExtraMinutes": 20})

	assert.EqualValues(t, 40, listStores(store, "").Items[0].EstimatedMinutes)
}

func TestMarketplacePagesListEachOpenStoreOnce(t *testing.T) {
	server, store := startStore(t, "UTC")
	server.Exec(`INSERT INTO stores (id, name, timezone, currency, fee_basis_points, weekly_hours, paused, created_at)
		SELECT gen_random_uuid(), 'Store ' || number, 'UTC', 'USD', 0, weekly_hours, number % 10 <> 0, created_at
		FROM stores, generate_series(1, 1200) AS number`)

	firstPage := listStores(store, "?limit=100")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listStores(store, "?limit=100&cursor="+*firstPage.NextCursor)

	names := map[string]bool{}
	for _, listed := range append(firstPage.Items, secondPage.Items...) {
		names[listed.Name] = true
	}
	assert.Len(t, firstPage.Items, 100)
	assert.Len(t, secondPage.Items, 21)
	assert.Len(t, names, 121)
	assert.Nil(t, secondPage.NextCursor)
}

func TestRetailerCannotListStores(t *testing.T) {
	_, store := startStore(t, "UTC")

	assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, store.AsRetailer.Get("/marketplace/stores").Status)
}
