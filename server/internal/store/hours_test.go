package store_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func putHours(store *apitest.Store, days ...api.OpeningHours) apitest.Response {
	return store.AsRetailer.Put("/hours", api.HoursUpdate{Hours: days})
}

func TestSavedHoursListEveryWeekdayWithSortedRanges(t *testing.T) {
	_, store := startStore(t, "UTC")

	putHours(store, newDay(time.Monday, "13:00", "24:00", "09:00", "13:00")).RequireSuccess()

	assert.Equal(t, []api.OpeningHours{
		newDay(0), newDay(1, "09:00", "13:00", "13:00", "24:00"), newDay(2), newDay(3), newDay(4), newDay(5), newDay(6),
	}, getHours(store).Hours)
}

func TestInvalidRangesAreFieldErrors(t *testing.T) {
	_, store := startStore(t, "UTC")
	cases := []struct {
		times []string
		code  string
	}{
		{[]string{"9:00", "18:00"}, "invalid_time"},
		{[]string{"09:00", "24:01"}, "invalid_time"},
		{[]string{"09:60", "18:00"}, "invalid_time"},
		{[]string{"24:00", "24:00"}, "invalid_time"},
		{[]string{"09:00", "09:00"}, "close_not_after_open"},
		{[]string{"09:00", "00:00"}, "close_not_after_open"},
		{[]string{"18:00", "02:00"}, "overnight_range"},
		{[]string{"10:00", "11:00", "09:00", "18:00"}, "ranges_overlap"},
		{[]string{"01:00", "02:00", "03:00", "04:00", "05:00", "06:00"}, "too_many"},
	}
	for _, testCase := range cases {
		putHours(store, newDay(time.Monday, testCase.times...)).RequireFieldError("hours.0.ranges", testCase.code)
	}
}

func TestOverlapErrorNamesTheOverlap(t *testing.T) {
	_, store := startStore(t, "UTC")

	refusal := putHours(store, newDay(time.Tuesday, "09:00", "13:00", "12:00", "18:00")).
		RequireError(http.StatusUnprocessableEntity, "invalid_input")

	require.Len(t, refusal.FieldErrors, 1)
	assert.Equal(t, api.MessageParams{"from": "12:00", "to": "13:00"}, refusal.FieldErrors[0].Params)
}

func TestRepeatedWeekdayIsAFieldError(t *testing.T) {
	_, store := startStore(t, "UTC")

	putHours(store, newDay(time.Monday), newDay(time.Monday)).RequireFieldError("hours.1.weekday", "duplicate")
}

func TestRangesAcrossMidnightHaveNoGap(t *testing.T) {
	server, store := startStore(t, "UTC")
	putHours(store, newDay(time.Friday, "18:00", "24:00"), newDay(time.Saturday, "00:00", "02:00")).RequireSuccess()

	for _, instant := range []string{"2027-01-15T23:59:59Z", "2027-01-16T00:00:00Z", "2027-01-16T01:59:00Z"} {
		setClock(t, server, instant)
		assert.Equal(t, api.StoreStatusOpen, getStore(store).Status, instant)
		assert.Equal(t, "2027-01-16T02:00:00Z", formatInstant(getStore(store).StatusChangesAt), instant)
	}
	setClock(t, server, "2027-01-16T02:00:00Z")
	assert.Equal(t, api.StoreStatusClosed, getStore(store).Status)
}

func TestHoursFollowTheWallClockOnClockChangeDays(t *testing.T) {
	server, store := startStore(t, "Europe/Berlin")
	putHours(store, newDay(time.Sunday, "09:00", "18:00")).RequireSuccess()

	for _, day := range []struct{ dayBefore, expectedOpening string }{
		{"2027-03-27T12:00:00Z", "2027-03-28T07:00:00Z"},
		{"2027-10-30T12:00:00Z", "2027-10-31T08:00:00Z"},
	} {
		setClock(t, server, day.dayBefore)
		assert.Equal(t, day.expectedOpening, formatInstant(getStore(store).StatusChangesAt))
		setClock(t, server, day.expectedOpening)
		assert.Equal(t, api.StoreStatusOpen, getStore(store).Status)
	}
}

func TestClosedSpecialDateRefusesOrders(t *testing.T) {
	server, store := startStore(t, "UTC")

	saved := updateStore(store, object{"specialDates": []object{newSpecialDate("2027-12-25")}})
	setClock(t, server, "2027-12-25T12:00:00Z")

	assert.Equal(t, "2027-12-25T00:00:00Z", formatInstant(saved.StatusChangesAt))
	tryOrder(store).RequireError(http.StatusConflict, "store_not_accepting_orders")
}

func TestSpecialDateReplacesTheWeeklyHours(t *testing.T) {
	_, store := startStore(t, "UTC")

	saved := updateStore(store, object{"specialDates": []object{newSpecialDate("2027-01-11", "12:00", "14:00")}})

	assert.Equal(t, api.StoreStatusClosed, saved.Status)
	assert.Equal(t, "2027-01-11T12:00:00Z", formatInstant(saved.StatusChangesAt))
}

func TestSpecialDatesAreListedInOrderUntilTheyPass(t *testing.T) {
	server, store := startStore(t, "UTC")
	updateStore(store, object{"specialDates": []object{newSpecialDate("2027-03-01"), newSpecialDate("2027-01-11"), newSpecialDate("2027-01-12")}})
	server.AdvanceClock(24 * time.Hour)
	store.AsRetailer.RefreshToken()

	var dates []string
	for _, specialDate := range getHours(store).SpecialDates {
		dates = append(dates, specialDate.Date.String())
	}

	assert.Equal(t, []string{"2027-01-12", "2027-03-01"}, dates)
}

func TestReplacingWeeklyHoursKeepsSpecialDates(t *testing.T) {
	_, store := startStore(t, "UTC")
	updateStore(store, object{"specialDates": []object{newSpecialDate("2027-03-01")}})

	putHours(store, newDay(time.Monday, "09:00", "18:00")).RequireSuccess()

	assert.Len(t, getHours(store).SpecialDates, 1)
}

func TestInvalidSpecialDatesAreFieldErrors(t *testing.T) {
	_, store := startStore(t, "UTC")
	cases := []struct {
		specialDate object
		field, code string
	}{
		{newSpecialDate("2027-01-10"), "specialDates.1.date", "date_in_past"},
		{newSpecialDate("2029-01-01"), "specialDates.1.date", "too_far_ahead"},
		{newSpecialDate("2027-02-01"), "specialDates.1.date", "duplicate_date"},
		{newSpecialDate("2027-02-02", "18:00", "02:00"), "specialDates.1.ranges", "overnight_range"},
	}
	for _, testCase := range cases {
		store.AsRetailer.Patch("/store", object{"specialDates": []object{newSpecialDate("2027-02-01"), testCase.specialDate}}).
			RequireFieldError(testCase.field, testCase.code)
	}
}
