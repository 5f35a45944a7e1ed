package store_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func TestPauseRefusesNewOrders(t *testing.T) {
	_, store := startStore(t, "UTC")

	paused := updateStore(store, object{"paused": true})

	assert.Equal(t, api.StoreStatusPaused, paused.Status)
	assert.Nil(t, paused.StatusChangesAt)
	tryOrder(store).RequireError(http.StatusConflict, "store_not_accepting_orders")
}

func TestPauseLeavesPlacedOrdersUnaffected(t *testing.T) {
	_, store := startStore(t, "UTC")
	order := store.PlaceOrder(api.FulfilmentPickup)

	updateStore(store, object{"paused": true})

	store.AsRetailer.Transition(order, api.OrderStatusAccepted).RequireSuccess()
}

func TestPauseEndsOnTimeWithoutBackgroundWork(t *testing.T) {
	server, store := startStore(t, "UTC")
	updateStore(store, object{"paused": true, "pausedForMinutes": 30})

	setClock(t, server, "2027-01-11T10:29:59Z")
	assert.Equal(t, api.StoreStatusPaused, getStore(store).Status)
	setClock(t, server, "2027-01-11T10:30:00Z")
	assert.False(t, getStore(store).Paused)
	tryOrder(store).RequireSuccess()
}

func TestResumeTellsTheStoresDevices(t *testing.T) {
	server, store := startStore(t, "UTC")
	stream := store.AsRetailer.OpenStream()
	updateStore(store, object{"paused": true, "pausedForMinutes": 5})
	pauseEvent := stream.WaitFor(api.StreamEventTypeStoreChanged)

	server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, pauseEvent.Revision+1, stream.WaitFor(api.StreamEventTypeStoreChanged).Revision)
}

func TestEarlierResumeTimeDoesNotEndAnExtendedPause(t *testing.T) {
	server, store := startStore(t, "UTC")
	updateStore(store, object{"paused": true, "pausedForMinutes": 5})
	updateStore(store, object{"paused": true})

	server.AdvanceClock(time.Hour)

	assert.Equal(t, api.StoreStatusPaused, getStore(store).Status)
}

func TestPauseOverridesBusyModeUntilItEnds(t *testing.T) {
	server, store := startStore(t, "UTC")

	both := updateStore(store, object{"paused": true, "pausedForMinutes": 5, "busyMode": true, "busyExtraMinutes": 20})
	server.AdvanceClock(5 * time.Minute)

	assert.Equal(t, api.StoreStatusPaused, both.Status)
	assert.Equal(t, api.StoreStatusBusy, getStore(store).Status)
}

func TestBusyModeAddsToTheEstimateUntilItEnds(t *testing.T) {
	server, store := startStore(t, "UTC")

	busy := updateStore(store, object{"preparationMinutes": 15, "busyMode": true, "busyExtraMinutes": 30, "busyForMinutes": 60})
	server.AdvanceClock(time.Hour)

	assert.EqualValues(t, 45, busy.EstimatedMinutes)
	assert.EqualValues(t, 15, getStore(store).EstimatedMinutes)
}

func TestSwitchingOffEndsPauseBusyModeAndClosedToday(t *testing.T) {
	_, store := startStore(t, "UTC")
	updateStore(store, object{"paused": true, "busyMode": true, "busyExtraMinutes": 10, "closedToday": true})

	reopened := updateStore(store, object{"paused": false, "busyMode": false, "closedToday": false})

	assert.Equal(t, api.StoreStatusOpen, reopened.Status)
}

func TestAbsentFieldsKeepTheirValues(t *testing.T) {
	_, store := startStore(t, "UTC")
	expected := updateStore(store, object{"paused": true, "pausedForMinutes": 30, "busyMode": true, "busyExtraMinutes": 10, "closedToday": true})

	assert.Equal(t, expected, updateStore(store, object{}))
}

func TestClosedTodayEndsAtTheStoresMidnight(t *testing.T) {
	server, store := startStore(t, "America/Chicago")

	closed := updateStore(store, object{"closedToday": true})
	setClock(t, server, "2027-01-12T06:00:00Z")

	assert.Equal(t, api.StoreStatusClosed, closed.Status)
	assert.Equal(t, "2027-01-12T06:00:00Z", formatInstant(closed.StatusChangesAt))
	assert.Equal(t, api.StoreStatusOpen, getStore(store).Status)
}

func TestLocalResumeTimeIsReadInStoreTime(t *testing.T) {
	cases := []struct{ name, now, local, expected string }{
		{"on an ordinary day", "2027-01-11T10:00:00Z", "2027-01-12T08:00", "2027-01-12T07:00:00Z"},
		{"a skipped time ends at the clock change", "2027-03-27T20:00:00Z", "2027-03-28T02:30", "2027-03-28T01:00:00Z"},
		{"a repeated time ends at its first occurrence", "2027-10-30T20:00:00Z", "2027-10-31T02:30", "2027-10-31T00:30:00Z"},
		{"within the repeated hour", "2027-10-31T01:10:00Z", "2027-10-31T02:30", "2027-10-31T01:30:00Z"},
	}
	t.Parallel()
	server := apitest.StartServer(t)
	for _, testCase := range cases {
		setClock(t, server, testCase.now)
		store := server.CreateStore(fixture.Options{Timezone: "Europe/Berlin", IsEmpty: true})

		paused := updateStore(store, object{"paused": true, "pausedUntilLocal": testCase.local})

		assert.Equal(t, testCase.expected, formatInstant(paused.PausedUntil), testCase.name)
	}
}

func TestInvalidSettingsAreFieldErrors(t *testing.T) {
	_, store := startStore(t, "UTC")
	cases := []struct {
		update      object
		field, code string
	}{
		{object{"paused": true, "pausedUntil": "2027-01-11T10:00:00Z"}, "pausedUntil", "time_in_past"},
		{object{"paused": true, "pausedUntilLocal": "2027-01-11T09:59"}, "pausedUntil", "time_in_past"},
		{object{"paused": true, "pausedUntilLocal": "9999-01-01T00:00"}, "pausedUntil", "too_far_ahead"},
		{object{"paused": true, "pausedUntilLocal": "noon"}, "pausedUntil", "invalid"},
		{object{"paused": true, "pausedUntilLocal": "2027-01-11T12:00", "pausedForMinutes": 5}, "pausedUntil", "invalid"},
		{object{"pausedForMinutes": 5}, "paused", "required"},
		{object{"busyMode": true}, "busyExtraMinutes", "invalid"},
		{object{"busyMode": true, "busyExtraMinutes": 15}, "busyExtraMinutes", "invalid"},
		{object{"busyMode": true, "busyExtraMinutes": 10, "busyUntil": "2027-01-10T10:00:00Z"}, "busyUntil", "time_in_past"},
		{object{"busyExtraMinutes": 10}, "busyMode", "required"},
		{object{"preparationMinutes": 0}, "preparationMinutes", "too_small"},
	}
	for _, testCase := range cases {
		store.AsRetailer.Patch("/store", testCase.update).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestOneInvalidFieldSavesNothing(t *testing.T) {
	_, store := startStore(t, "UTC")
	expectedStore, expectedHours := getStore(store), getHours(store)

	store.AsRetailer.Patch("/store", object{
		"paused":             true,
		"preparationMinutes": 45,
		"specialDates":       []object{newSpecialDate("2027-02-01")},
		"hours":              []api.OpeningHours{newDay(time.Monday, "09:00", "13:00", "12:00", "18:00")},
	}).RequireFieldError("hours.0.ranges", "ranges_overlap")

	assert.Equal(t, expectedStore, getStore(store))
	assert.Equal(t, expectedHours, getHours(store))
}

func TestRetriedPauseKeepsItsResumeTime(t *testing.T) {
	server, store := startStore(t, "UTC")
	client := store.AsRetailer.WithIdempotencyKey("pause")
	client.Patch("/store", object{"paused": true, "pausedForMinutes": 30}).RequireSuccess()
	server.AdvanceClock(time.Minute)

	client.Patch("/store", object{"paused": true, "pausedForMinutes": 30}).RequireSuccess()

	assert.Equal(t, "2027-01-11T10:30:00Z", formatInstant(getStore(store).PausedUntil))
}

func TestSettingsApplyToTheCallersStoreOnly(t *testing.T) {
	server, store := startStore(t, "UTC")
	otherStore := server.CreateStore(fixture.Options{})

	updateStore(store, object{"paused": true})

	assert.Equal(t, api.StoreStatusOpen, getStore(otherStore).Status)
}

func TestPickerCannotChangeSettings(t *testing.T) {
	_, store := startStore(t, "UTC")

	assert.Equal(t, http.StatusForbidden, store.AsPicker.Patch("/store", object{"paused": true}).Status)
	assert.Equal(t, http.StatusForbidden, store.AsPicker.Put("/hours", object{"hours": []object{}}).Status)
}

func TestLocalTimesAreInStoreTime(t *testing.T) {
	_, store := startStore(t, "Pacific/Kiritimati")

	localTimes := updateStore(store, object{"paused": true, "pausedForMinutes": 30}).LocalTimes

	assert.Equal(t, "2027-01-12", localTimes.Today.String())
	assert.Equal(t, new("2027-01-12T00:30"), localTimes.PausedUntil)
	assert.Equal(t, new("2027-01-12T00:30"), localTimes.StatusChangesAt)
}
