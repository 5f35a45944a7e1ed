package store

import (
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"pickbay/server/api"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/storetime"
)

const maxSpecialDateDays = 400

// clockTimePattern fixes the width of a time, so that times compare correctly as strings.
var clockTimePattern = regexp.MustCompile(`^(([01]\d|2[0-3]):[0-5]\d|24:00)$`)

// GetHours returns the hours of all seven weekdays, and the special dates from today on.
func (s *Service) GetHours(ctx context.Context, caller database.Caller) (api.StoreHours, error) {
	store, err := LoadStore(ctx, s.Database.As(caller), caller.StoreID)
	if err != nil {
		return api.StoreHours{}, err
	}
	return presentHours(store, s.Clock.Now())
}

// ReplaceHours is UpdateStore for the hours and special dates alone.
func (s *Service) ReplaceHours(ctx context.Context, caller database.Caller, update api.HoursUpdate) (api.StoreHours, error) {
	return database.WriteStore(ctx, s.Database, caller, func(tx *database.Tx) (api.StoreHours, error) {
		store, err := s.applyUpdate(ctx, tx, api.StoreUpdate{Hours: &update.Hours, SpecialDates: update.SpecialDates})
		if err != nil {
			return api.StoreHours{}, err
		}
		return presentHours(store, tx.Now)
	})
}

func presentHours(store db.Store, now time.Time) (api.StoreHours, error) {
	schedule, err := NewSchedule(store)
	if err != nil {
		return api.StoreHours{}, err
	}
	today := storetime.GetDate(now, schedule.location)
	result := api.StoreHours{
		SpecialDates: slices.DeleteFunc(schedule.specialDates, func(day api.SpecialDate) bool { return day.Date.Before(today) }),
	}
	for weekday, ranges := range schedule.hours {
		result.Hours = append(result.Hours, api.OpeningHours{Weekday: weekday, Ranges: append([]api.TimeRange{}, ranges...)})
	}
	return result, nil
}

func (e *settingsEditor) setWeeklyHours(hours *api.WeeklyHours) (err error) {
	if hours == nil {
		return nil
	}
	seenWeekdays := map[int]bool{}
	for index, day := range *hours {
		field := fmt.Sprintf("hours.%d", index)
		if seenWeekdays[day.Weekday] {
			e.addError(field+".weekday", "duplicate", nil, "weekday %d is listed twice", day.Weekday)
		}
		seenWeekdays[day.Weekday] = true
		e.sortAndValidateRanges(field+".ranges", day.Ranges)
	}
	e.store.WeeklyHours, err = json.Marshal(hours)
	return err
}

func (e *settingsEditor) setSpecialDates(specialDates *api.SpecialDates) (err error) {
	if specialDates == nil {
		return nil
	}
	days := *specialDates
	today := storetime.GetDate(e.now, e.location)
	seenDates := map[string]bool{}
	for index, day := range days {
		field := fmt.Sprintf("specialDates.%d", index)
		switch {
		case day.Date.Before(today):
			e.addError(field+".date", "date_in_past", nil, "date %s is before today in store time", day.Date)
		case day.Date.After(today.AddDate(0, 0, maxSpecialDateDays)):
			e.addError(field+".date", "too_far_ahead", api.MessageParams{"limit": maxSpecialDateDays},
				"date %s is more than %d days ahead", day.Date, maxSpecialDateDays)
		case seenDates[day.Date.String()]:
			e.addError(field+".date", "duplicate_date", nil, "date %s is listed twice", day.Date)
		}
		seenDates[day.Date.String()] = true
		days[index].Label = strings.TrimSpace(day.Label)
		e.sortAndValidateRanges(field+".ranges", day.Ranges)
	}
	slices.SortFunc(days, func(a, b api.SpecialDate) int { return a.Date.Compare(b.Date.Time) })
	e.store.SpecialDates, err = json.Marshal(days)
	return err
}

// sortAndValidateRanges reports the first fault of one day's ranges on field.
func (e *settingsEditor) sortAndValidateRanges(field string, ranges []api.TimeRange) {
	slices.SortFunc(ranges, func(a, b api.TimeRange) int { return strings.Compare(a.Open, b.Open) })
	previous := api.TimeRange{Close: "00:00"}
	for _, current := range ranges {
		switch {
		case !clockTimePattern.MatchString(current.Open) || !clockTimePattern.MatchString(current.Close) || current.Open == "24:00":
			e.addError(field, "invalid_time", nil, "open %q and close %q must be HH:MM, and only close may be 24:00", current.Open, current.Close)
		case current.Open == current.Close || current.Close == "00:00":
			e.addError(field, "close_not_after_open", nil, "close %s is not after open %s; the end of the day is 24:00", current.Close, current.Open)
		case current.Open > current.Close:
			e.addError(field, "overnight_range", api.MessageParams{"open": current.Open, "close": current.Close},
				"range %[1]s-%[2]s passes midnight; split it into %[1]s-24:00 and, on the next day, 00:00-%[2]s", current.Open, current.Close)
		case current.Open < previous.Close:
			overlapEnd := min(previous.Close, current.Close)
			e.addError(field, "ranges_overlap", api.MessageParams{"from": current.Open, "to": overlapEnd},
				"ranges overlap from %s to %s", current.Open, overlapEnd)
		default:
			previous = current
			continue
		}
		return
	}
}
