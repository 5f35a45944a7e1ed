package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// object is a JSON request body.
type object = map[string]any

// startStore returns a store that is open all day. The clock is at Monday 2027-01-11 10:00 UTC.
func startStore(t *testing.T, timezone string) (*apitest.Server, *apitest.Store) {
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{Timezone: timezone})
}

func updateStore(store *apitest.Store, update object) api.Store {
	return apitest.Decode[api.Store](store.AsRetailer.Patch("/store", update))
}

// getStore reads as the marketplace, whose key does not expire when the clock advances.
func getStore(store *apitest.Store) api.Store {
	return apitest.Decode[api.Store](store.AsMarketplace.Get(store.GetMarketplacePath("")))
}

func getHours(store *apitest.Store) api.StoreHours {
	return apitest.Decode[api.StoreHours](store.AsRetailer.Get("/hours"))
}

func tryOrder(store *apitest.Store) apitest.Response {
	return store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup))
}

// newRanges takes opening and closing times in turn.
func newRanges(times ...string) []api.TimeRange {
	ranges := []api.TimeRange{}
	for index := 0; index < len(times); index += 2 {
		ranges = append(ranges, api.TimeRange{Open: times[index], Close: times[index+1]})
	}
	return ranges
}

func newDay(weekday time.Weekday, times ...string) api.OpeningHours {
	return api.OpeningHours{Weekday: int(weekday), Ranges: newRanges(times...)}
}

func newSpecialDate(date string, times ...string) object {
	return object{"date": date, "label": "", "ranges": newRanges(times...)}
}

// setClock moves the clock without running background work.
func setClock(t *testing.T, server *apitest.Server, instant string) {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	server.Clock.Advance(server.Clock.Until(parsed))
}

func formatInstant(instant *time.Time) string {
	if instant == nil {
		return "none"
	}
	return instant.UTC().Format(time.RFC3339)
}
