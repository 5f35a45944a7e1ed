package store_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/db"
	"pickbay/server/internal/store"
)

const (
	minutesPerDay     = 24 * 60
	scenariosPerStart = 12
	checkedMinutes    = 4 * minutesPerDay
	// referenceMinutes outlasts every exception of a scenario by two weeks.
	referenceMinutes = 22 * minutesPerDay
)

// Each start is two days before a clock change where the zone has one.
var scenarioStarts = []struct{ timezone, date string }{
	{"UTC", "2027-01-08"},
	{"Europe/Berlin", "2027-03-26"},
	{"Europe/Berlin", "2027-10-29"},
	{"America/Chicago", "2027-03-12"},
	{"America/Santiago", "2027-09-03"},    // Skips midnight.
	{"America/Santiago", "2027-04-02"},    // Repeats the last hour of a day.
	{"America/Havana", "2027-11-05"},      // Repeats midnight.
	{"Australia/Lord_Howe", "2027-10-01"}, // Moves by 30 minutes.
	{"Asia/Kathmandu", "2027-06-01"},
	{"Pacific/Kiritimati", "2027-12-29"},
}

// openMinutes marks each minute of a day on which the store is open.
type openMinutes [minutesPerDay]bool

// scenario is one random store, held both as a row and in the reference's own terms.
type scenario struct {
	row          db.Store
	location     *time.Location
	weekdays     [7]*openMinutes
	specialDates map[time.Time]*openMinutes
}

// generateDay favours the night hours, when clocks change.
func generateDay(random *rand.Rand) ([]api.TimeRange, *openMinutes) {
	candidates := []int{0, 30, 60, 120, 135, 150, 180, 1380, 1410, minutesPerDay, 181 + random.IntN(600), 781 + random.IntN(599)}
	random.Shuffle(len(candidates), func(i, j int) { candidates[i], candidates[j] = candidates[j], candidates[i] })
	bounds := slices.Sorted(slices.Values(candidates[:2*random.IntN(3)]))
	if random.IntN(5) == 0 {
		bounds = []int{0, minutesPerDay}
	}

	var times []string
	for _, minute := range bounds {
		times = append(times, fmt.Sprintf("%02d:%02d", minute/60, minute%60))
	}
	var minutes openMinutes
	for bound := range slices.Chunk(bounds, 2) {
		for minute := bound[0]; minute < bound[1]; minute++ {
			minutes[minute] = true
		}
	}
	return newRanges(times...), &minutes
}

func generateScenario(t *testing.T, random *rand.Rand, timezone string, start time.Time) scenario {
	location, err := time.LoadLocation(timezone)
	require.NoError(t, err)
	result := scenario{row: db.Store{Timezone: timezone}, location: location, specialDates: map[time.Time]*openMinutes{}}

	hours, specialDates := make([]api.OpeningHours, 7), []api.SpecialDate{}
	for weekday := range hours {
		hours[weekday].Weekday = weekday
		hours[weekday].Ranges, result.weekdays[weekday] = generateDay(random)
	}
	for dayIndex := range 6 {
		if random.IntN(4) == 0 {
			day := api.SpecialDate{Date: types.Date{Time: start.AddDate(0, 0, dayIndex)}}
			day.Ranges, result.specialDates[day.Date.Time] = generateDay(random)
			specialDates = append(specialDates, day)
		}
	}
	result.row.WeeklyHours, err = json.Marshal(hours)
	require.NoError(t, err)
	result.row.SpecialDates, err = json.Marshal(specialDates)
	require.NoError(t, err)

	generateEnd := func() *time.Time { return new(start.Add(time.Duration(random.IntN(checkedMinutes)) * time.Minute)) }
	if random.IntN(4) == 0 {
		result.row.Paused, result.row.PausedUntil = true, generateEnd()
	}
	if random.IntN(2) == 0 {
		result.row.BusyExtraMinutes, result.row.BusyUntil = 10, generateEnd()
	}
	if random.IntN(3) == 0 {
		result.row.ClosedTodayDate = new(start.AddDate(0, 0, random.IntN(4)))
	}
	return result
}

func (s scenario) getReferenceStatus(instant time.Time) api.StoreStatus {
	local := instant.In(s.location)
	date := time.Date(local.Year(), local.Month(), local.Day(), 0, 0, 0, 0, time.UTC)
	minutes, isSpecial := s.specialDates[date]
	if !isSpecial {
		minutes = s.weekdays[local.Weekday()]
	}
	switch {
	case s.row.Paused && instant.Before(*s.row.PausedUntil):
		return api.StoreStatusPaused
	case s.row.ClosedTodayDate != nil && s.row.ClosedTodayDate.Equal(date), !minutes[local.Hour()*60+local.Minute()]:
		return api.StoreStatusClosed
	case s.row.BusyUntil != nil && instant.Before(*s.row.BusyUntil):
		return api.StoreStatusBusy
	default:
		return api.StoreStatusOpen
	}
}

// checkScenarios calls check with the reference status of each minute from start on.
func checkScenarios(t *testing.T, check func(t *testing.T, schedule store.Schedule, start time.Time, expected []api.StoreStatus)) {
	for startIndex, scenarioStart := range scenarioStarts {
		for seed := range uint64(scenariosPerStart) {
			t.Run(fmt.Sprintf("%s %s seed %d", scenarioStart.timezone, scenarioStart.date, seed), func(t *testing.T) {
				start, err := time.Parse(time.DateOnly, scenarioStart.date)
				require.NoError(t, err)
				generated := generateScenario(t, rand.New(rand.NewPCG(seed, uint64(startIndex))), scenarioStart.timezone, start)
				schedule, err := store.NewSchedule(generated.row)
				require.NoError(t, err)
				expected := make([]api.StoreStatus, referenceMinutes)
				for minute := range expected {
					expected[minute] = generated.getReferenceStatus(addMinutes(start, minute))
				}
				check(t, schedule, start, expected)
			})
		}
	}
}

func addMinutes(start time.Time, minutes int) time.Time {
	return start.Add(time.Duration(minutes) * time.Minute)
}

func TestStatusMatchesAMinuteByMinuteReference(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *testing.T, schedule store.Schedule, start time.Time, expected []api.StoreStatus) {
		for minute := range checkedMinutes {
			instant := addMinutes(start, minute).Add(time.Duration(minute%60) * time.Second)
			if actual := schedule.GetStatus(instant); actual != expected[minute] {
				t.Fatalf("status at %s is %s, expected %s", instant, actual, expected[minute])
			}
		}
	})
}

func TestNextStatusChangeMatchesAMinuteByMinuteReference(t *testing.T) {
	t.Parallel()
	checkScenarios(t, func(t *testing.T, schedule store.Schedule, start time.Time, expected []api.StoreStatus) {
		var expectedChange *time.Time
		for minute := referenceMinutes - 2; minute >= 0; minute-- {
			if expected[minute] != expected[minute+1] {
				expectedChange = new(addMinutes(start, minute+1))
			}
			if minute < checkedMinutes && minute%7 == 0 {
				instant := addMinutes(start, minute).Add(time.Duration(minute%60) * time.Second)
				require.Equal(t, formatInstant(expectedChange), formatInstant(schedule.FindNextStatusChange(instant)), "from %s", instant)
			}
		}
	})
}
