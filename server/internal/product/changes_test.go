package product_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
)

func (s testStore) listChangesSince(page api.ProductChangePage) api.ProductChangePage {
	return s.listChanges(fmt.Sprintf("sinceRevision=%d", page.Revision))
}

func TestFirstFetchListsTheCallersProducts(t *testing.T) {
	store := startStore(t)
	store.server.CreateStore(fixture.Options{})

	assert.Len(t, store.listChanges("").Items, 6)
}

func TestFetchWithoutChangesIsEmptyAndKeepsItsRevision(t *testing.T) {
	store := startStore(t)
	store.createProduct(1)
	firstPage := store.listChanges("")

	assert.Equal(t, api.ProductChangePage{Items: []api.Product{}, DeletedIds: []uuid.UUID{}, Revision: firstPage.Revision},
		store.listChangesSince(firstPage))
}

func TestFetchListsOnlyTheProductThatAnOrderChanged(t *testing.T) {
	store := startStore(t)
	firstPage := store.listChanges("")
	store.orderProduct(store.Products[2].ID, 3)

	changes := store.listChangesSince(firstPage)

	require.Len(t, changes.Items, 1)
	assert.EqualValues(t, 497, changes.Items[0].StockCount)
}

func TestFetchListsADeletion(t *testing.T) {
	store := startStore(t)
	firstPage := store.listChanges("")
	store.AsRetailer.Delete(formatProductPath(store.Products[0].ID)).RequireSuccess()

	changes := store.listChangesSince(firstPage)

	assert.Empty(t, changes.Items)
	assert.Equal(t, []uuid.UUID{store.Products[0].ID}, changes.DeletedIds)
}

func TestFetchListsAProductThatCameBackOvernight(t *testing.T) {
	store := startStore(t)
	store.setAvailability(api.AvailabilityUnavailableUntilTomorrow, store.Products[0].ID)
	firstPage := store.listChanges("")
	store.advanceClock(24 * time.Hour)

	changes := store.listChangesSince(firstPage)

	require.Len(t, changes.Items, 1)
	assert.True(t, changes.Items[0].Available)
}

func TestProductThatChangesBetweenPagesIsOnALaterPage(t *testing.T) {
	store := startStore(t)
	firstPage := store.listChanges("limit=4")
	store.setStockCount(firstPage.Items[0].ID, 500, 7)

	secondPage := store.listChanges("limit=4&cursor=" + *firstPage.NextCursor)

	require.Len(t, secondPage.Items, 3)
	assert.EqualValues(t, 7, secondPage.Items[2].StockCount)
	assert.Nil(t, secondPage.NextCursor)
}

func TestRevisionAheadOfTheStoreIsRefused(t *testing.T) {
	store := startStore(t)

	store.AsRetailer.Get("/products?sinceRevision=1000").RequireError(http.StatusConflict, "revision_unknown")
}

func TestPageSizeIsLimited(t *testing.T) {
	store := startStore(t)

	store.AsRetailer.Get("/products?limit=5001").RequireFieldError("limit", "too_large")
}

func TestProductListIsCompressed(t *testing.T) {
	store := startStore(t)
	request := store.AsRetailer.NewRequest(http.MethodGet, "/products", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", store.AsRetailer.SendRequest(request).Header.Get("Content-Encoding"))
}

func TestEditIsAnnouncedOnTheStream(t *testing.T) {
	store := startStore(t)
	stream := store.AsRetailer.OpenStream()

	product := store.setStockCount(store.Products[0].ID, 500, 7)

	assert.Equal(t, product.Revision, stream.WaitFor(api.StreamEventTypeProductsChanged).Revision)
}
