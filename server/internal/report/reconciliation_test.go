package report_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/storetime"
)

const actionCount = 70

var timezones = []string{"UTC", "America/Chicago", "Pacific/Kiritimati", "Asia/Kathmandu", "Europe/Berlin", "America/Santiago"}

// rawDaySQL recomputes one day from the raw rows, without the views that maintain the totals.
const rawDaySQL = `SELECT ARRAY[
	(SELECT count(*) FROM orders WHERE placed_at >= $1 AND placed_at < $2),
	(SELECT count(*) FROM orders WHERE placed_at >= $1 AND placed_at < $2 AND status = 'cancelled'),
	coalesce(sum(amount_minor) FILTER (WHERE type = 'earning'), 0),
	coalesce(-sum(amount_minor) FILTER (WHERE type = 'fee'), 0),
	coalesce(-sum(amount_minor) FILTER (WHERE type = 'refund'), 0),
	coalesce(sum(amount_minor) FILTER (WHERE type <> 'payout'), 0)]::bigint[]
	FROM wallet_transactions WHERE created_at >= $1 AND created_at < $2`

const storedTotalsSQL = `SELECT ARRAY(
	SELECT totals::text FROM daily_order_totals AS totals UNION ALL SELECT totals::text FROM product_totals AS totals ORDER BY 1)`

func TestRandomHistoriesReconcile(t *testing.T) {
	t.Parallel()
	for seed, timezone := range timezones {
		t.Run(fmt.Sprintf("seed %d in %s", seed, timezone), func(t *testing.T) {
			t.Parallel()
			server := apitest.StartServer(t)
			store := server.CreateStore(fixture.Options{Timezone: timezone})
			(&history{t: t, server: server, store: store, random: rand.New(rand.NewPCG(uint64(seed), 0))}).applyActions(actionCount)
			wallet := store.GetWallet()
			report := getReport(store, startDate, wallet.Today.String())

			t.Run("the balance is the ledger's sum", func(t *testing.T) {
				assert.Equal(t, apitest.QueryValue[int64](server, "SELECT sum(amount_minor) FROM wallet_transactions"), wallet.BalanceMinor)
			})
			t.Run("the days add up to the range", func(t *testing.T) { checkDaysAddUp(t, report) })
			t.Run("each day equals its raw rows", func(t *testing.T) { checkDaysAgainstRawRows(t, server, report, timezone) })
			t.Run("product sales add up to gross sales", func(t *testing.T) {
				assert.Equal(t, []int64{report.Current.GrossMinor, report.Current.GrossMinor}, apitest.QueryValue[[]int64](server,
					"SELECT ARRAY(SELECT sum(sales_minor)::bigint FROM product_totals GROUP BY period)"))
			})
			t.Run("a rebuild changes no stored total", func(t *testing.T) {
				storedRows := apitest.QueryValue[[]string](server, storedTotalsSQL)
				server.Exec("SELECT rebuild_order_totals($1)", store.ID)
				assert.Equal(t, storedRows, apitest.QueryValue[[]string](server, storedTotalsSQL))
			})
		})
	}
}

func listDayFigures(day api.ReportDay) []int64 {
	return []int64{day.OrderCount, day.CancelledCount, day.GrossMinor, day.FeesMinor, day.RefundsMinor, day.NetMinor}
}

func checkDaysAddUp(t *testing.T, report api.Report) {
	t.Helper()
	total := report.Current
	expected := []int64{total.OrderCount, total.CancelledCount, total.GrossMinor, total.FeesMinor, total.RefundsMinor, total.NetMinor}
	sums := make([]int64, len(expected))
	for _, day := range report.Days {
		for index, figure := range listDayFigures(day) {
			sums[index] += figure
		}
	}
	assert.Equal(t, expected, sums)
}

func checkDaysAgainstRawRows(t *testing.T, server *apitest.Server, report api.Report, timezone string) {
	t.Helper()
	location, err := time.LoadLocation(timezone)
	require.NoError(t, err)
	for _, day := range report.Days {
		start, end := storetime.GetDayStart(day.Date.Time, location), storetime.GetDayStart(day.Date.AddDate(0, 0, 1), location)
		assert.Equal(t, apitest.QueryValue[[]int64](server, rawDaySQL, start, end), listDayFigures(day), day.Date)
	}
}
