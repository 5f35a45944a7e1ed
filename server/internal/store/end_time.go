package store

import (
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/storetime"
)

const (
	localDateTimeLayout = "2006-01-02T15:04"
	maxEndDays          = 30
)

// endRequest holds the three ways to state when a pause or busy mode ends.
type endRequest struct {
	instant *time.Time
	local   *string
	minutes *int
}

func (r endRequest) countFields() int {
	count := 0
	for _, isSet := range []bool{r.instant != nil, r.local != nil, r.minutes != nil} {
		if isSet {
			count++
		}
	}
	return count
}

// resolveEnd returns the requested instant, or nil for no end. It reports any error on field.
func (e *settingsEditor) resolveEnd(field string, request endRequest) *time.Time {
	var end time.Time
	switch {
	case request.countFields() > 1:
		e.addError(field, "invalid", nil, "%s must be given as only one of an instant, a local time and minutes", field)
		return nil
	case request.instant != nil:
		end = request.instant.UTC().Truncate(time.Millisecond)
	case request.minutes != nil:
		end = e.now.Add(time.Duration(*request.minutes) * time.Minute)
	case request.local != nil:
		wallClock, err := time.Parse(localDateTimeLayout, *request.local)
		if err != nil {
			e.addError(field, "invalid", nil, "%sLocal %q is not YYYY-MM-DDTHH:MM", field, *request.local)
			return nil
		}
		end = findWallClockInstant(wallClock, e.now, e.location)
	default:
		return nil
	}

	if !end.After(e.now) {
		e.addError(field, "time_in_past", nil, "%s is not after the current time %s", field, e.now.Format(time.RFC3339))
	}
	if end.After(e.now.AddDate(0, 0, maxEndDays)) {
		e.addError(field, "too_far_ahead", api.MessageParams{"limit": maxEndDays}, "%s is more than %d days ahead", field, maxEndDays)
	}
	return &end
}

// findWallClockInstant returns the first minute, from now's minute on, at which location's clock shows wallClock or later.
// Unlike time.Date, it has a defined result for a time that a clock change skips or repeats.
func findWallClockInstant(wallClock, now time.Time, location *time.Location) time.Time {
	instant := storetime.GetDayStart(storetime.GetDate(wallClock, time.UTC), location)
	if instant.Before(now) {
		instant = now.Truncate(time.Minute)
	}
	for {
		_, offsetSeconds := instant.In(location).Zone()
		if !instant.Add(time.Duration(offsetSeconds) * time.Second).Before(wallClock) {
			return instant
		}
		instant = instant.Add(time.Minute)
	}
}
