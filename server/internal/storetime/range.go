package storetime

import (
	"time"

	"pickbay/server/internal/apperror"
)

const (
	maxRangeYears = 2
	minYear       = 2000
	hoursPerDate  = 24
)

// DateRange is the dates from From to To, both included.
type DateRange struct {
	From, To time.Time
}

// NewDateRange validates the from and to parameters of a request.
func NewDateRange(from, to time.Time) (DateRange, error) {
	switch {
	case from.Year() < minYear:
		return DateRange{}, apperror.NewInvalidField("from", "invalid", "from must be in %d or later", minYear)
	case to.Before(from):
		return DateRange{}, apperror.NewInvalidField("to", "range_reversed", "to must not be before from")
	case !to.Before(from.AddDate(maxRangeYears, 0, 0)):
		return DateRange{}, apperror.NewInvalidField("to", "range_too_long", "a range spans at most %d years", maxRangeYears)
	}
	return DateRange{From: from, To: to}, nil
}

// GetDayIndex returns the number of days from From to date.
func (r DateRange) GetDayIndex(date time.Time) int {
	return int(date.Sub(r.From).Hours()) / hoursPerDate
}

// CountDays returns the number of dates in the range.
func (r DateRange) CountDays() int {
	return r.GetDayIndex(r.To) + 1
}

// GetPrevious returns the equally long range that ends on the day before From.
func (r DateRange) GetPrevious() DateRange {
	return DateRange{From: r.From.AddDate(0, 0, -r.CountDays()), To: r.From.AddDate(0, 0, -1)}
}
