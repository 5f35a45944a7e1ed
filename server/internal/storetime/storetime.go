// Package storetime converts between instants and a store's calendar days.
//
// A date is a time.Time at midnight UTC, which is how pgx scans a PostgreSQL date.
package storetime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no timezone database.
)

// locations caches time.LoadLocation, which parses the zone file on every call.
var locations sync.Map

// LoadLocation returns the location of an IANA timezone name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("timezone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load timezone %q: %w", name, err)
	}
	locations.Store(name, location)
	return location, nil
}

// GetDate returns the date that instant has in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayStart returns the first instant of date in location, also where a clock change skips or repeats midnight.
func GetDayStart(date time.Time, location *time.Location) time.Time {
	// Every UTC offset in use is a multiple of 15 minutes, and none exceeds +14:00.
	start := date.Add(-14 * time.Hour)
	for GetDate(start, location).Before(date) {
		start = start.Add(15 * time.Minute)
	}
	return start
}

// GetDayBounds returns the start of the day that holds instant, and the start of the next day.
func GetDayBounds(instant time.Time, location *time.Location) (start, end time.Time) {
	date := GetDate(instant, location)
	return GetDayStart(date, location), GetDayStart(date.AddDate(0, 0, 1), location)
}
