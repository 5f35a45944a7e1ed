package store

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/db"
	"pickbay/server/internal/storetime"
)

// weeklyHorizon bounds the search for a status change in the weekly hours.
// It spans two weeks, because a clock change or closed today can remove one week's only range.
const weeklyHorizon = 16 * 24 * time.Hour

// Schedule computes a store's status from the clock, so a late background task never keeps it paused or busy.
type Schedule struct {
	store    db.Store
	location *time.Location
	hours    [7][]api.TimeRange
	// specialDates is sorted by date.
	specialDates []api.SpecialDate
}

// NewSchedule decodes the hours and timezone of store.
func NewSchedule(store db.Store) (Schedule, error) {
	location, err := storetime.LoadLocation(store.Timezone)
	if err != nil {
		return Schedule{}, err
	}
	var weeklyHours []api.OpeningHours
	if err := json.Unmarshal(store.WeeklyHours, &weeklyHours); err != nil {
		return Schedule{}, fmt.Errorf("decode weekly_hours of store %s: %w", store.ID, err)
	}
	schedule := Schedule{store: store, location: location}
	if err := json.Unmarshal(store.SpecialDates, &schedule.specialDates); err != nil {
		return Schedule{}, fmt.Errorf("decode special_dates of store %s: %w", store.ID, err)
	}
	for _, day := range weeklyHours {
		schedule.hours[day.Weekday] = day.Ranges
	}
	return schedule, nil
}

// GetStatus returns the status at instant, in the precedence paused, closed, busy, open.
func (s Schedule) GetStatus(instant time.Time) api.StoreStatus {
	switch {
	case s.isPaused(instant):
		return api.StoreStatusPaused
	case s.isClosedToday(instant) || !s.isWithinHours(instant):
		return api.StoreStatusClosed
	case getBusyMinutes(s.store, instant) > 0:
		return api.StoreStatusBusy
	default:
		return api.StoreStatusOpen
	}
}

// IsAcceptingOrders reports whether the store takes new orders at instant.
func (s Schedule) IsAcceptingOrders(instant time.Time) bool {
	status := s.GetStatus(instant)
	return status == api.StoreStatusOpen || status == api.StoreStatusBusy
}

// FindNextStatusChange returns the first instant after now with another status, or nil if none is scheduled.
func (s Schedule) FindNextStatusChange(now time.Time) *time.Time {
	status := s.GetStatus(now)
	if status == api.StoreStatusPaused {
		return s.store.PausedUntil
	}
	searchEnd := s.getLastException(now).Add(weeklyHorizon)
	for instant := now; instant.Before(searchEnd); {
		instant = s.findNextBoundary(instant)
		if s.GetStatus(instant) != status {
			return new(instant.UTC())
		}
	}
	return nil
}

// getLastException returns the latest of now, the last special date and the end of busy mode.
// From then on the status repeats weekly.
func (s Schedule) getLastException(now time.Time) time.Time {
	instants := []time.Time{now}
	if count := len(s.specialDates); count > 0 {
		instants = append(instants, s.specialDates[count-1].Date.Time)
	}
	if s.store.BusyUntil != nil {
		instants = append(instants, *s.store.BusyUntil)
	}
	return slices.MaxFunc(instants, time.Time.Compare)
}

// findNextBoundary returns the next instant at which the status can change: the start or end of a range,
// midnight, a clock change or the end of busy mode.
func (s Schedule) findNextBoundary(instant time.Time) time.Time {
	local := instant.In(s.location)
	minuteOfDay := local.Hour()*60 + local.Minute()
	nextMinute := 24 * 60
	for _, timeRange := range s.getRanges(local) {
		for _, minute := range []int{parseMinuteOfDay(timeRange.Open), parseMinuteOfDay(timeRange.Close)} {
			if minute > minuteOfDay {
				nextMinute = min(nextMinute, minute)
			}
		}
	}
	boundary := instant.Truncate(time.Minute).Add(time.Duration(nextMinute-minuteOfDay) * time.Minute)

	_, zoneEnd := local.ZoneBounds()
	for _, candidate := range []*time.Time{&zoneEnd, s.store.BusyUntil} {
		if candidate != nil && candidate.After(instant) && candidate.Before(boundary) {
			boundary = *candidate
		}
	}
	return boundary
}

func (s Schedule) getRanges(local time.Time) []api.TimeRange {
	date := storetime.GetDate(local, s.location)
	for _, specialDate := range s.specialDates {
		if specialDate.Date.Equal(date) {
			return specialDate.Ranges
		}
	}
	return s.hours[local.Weekday()]
}

func (s Schedule) isWithinHours(instant time.Time) bool {
	local := instant.In(s.location)
	clockTime := local.Format("15:04")
	return slices.ContainsFunc(s.getRanges(local), func(timeRange api.TimeRange) bool {
		return timeRange.Open <= clockTime && clockTime < timeRange.Close
	})
}

func (s Schedule) isPaused(instant time.Time) bool {
	return s.store.Paused && isBeforeEnd(instant, s.store.PausedUntil)
}

func (s Schedule) isClosedToday(instant time.Time) bool {
	return s.store.ClosedTodayDate != nil && s.store.ClosedTodayDate.Equal(storetime.GetDate(instant, s.location))
}

// GetEstimatedMinutes returns the usual preparation time plus the busy minutes in force at instant.
func GetEstimatedMinutes(store db.Store, instant time.Time) int32 {
	return store.PreparationMinutes + getBusyMinutes(store, instant)
}

func getBusyMinutes(store db.Store, instant time.Time) int32 {
	if !isBeforeEnd(instant, store.BusyUntil) {
		return 0
	}
	return store.BusyExtraMinutes
}

// isBeforeEnd treats a nil end as indefinite.
func isBeforeEnd(instant time.Time, end *time.Time) bool {
	return end == nil || instant.Before(*end)
}

// parseMinuteOfDay converts a validated HH:MM.
func parseMinuteOfDay(clockTime string) int {
	hour := int(clockTime[0]-'0')*10 + int(clockTime[1]-'0')
	minute := int(clockTime[3]-'0')*10 + int(clockTime[4]-'0')
	return hour*60 + minute
}
