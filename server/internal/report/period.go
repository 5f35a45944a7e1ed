package report

import (
	"cmp"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"pickbay/server/api"
	"pickbay/server/internal/db"
	"pickbay/server/internal/storetime"
)

// period accumulates the daily totals of one range.
type period struct {
	dates          storetime.DateRange
	days           []api.ReportDay
	countsByReason map[api.CancelReasonCode]int64
	acceptTime     durationSum
	packTime       durationSum
}

func newPeriod(dates storetime.DateRange) *period {
	days := make([]api.ReportDay, dates.CountDays())
	for index := range days {
		days[index].Date = types.Date{Time: dates.From.AddDate(0, 0, index)}
	}
	return &period{dates: dates, days: days, countsByReason: map[api.CancelReasonCode]int64{}}
}

func (p *period) setLedgerTotals(row db.ListDailyLedgerTotalsRow) {
	day := &p.days[p.dates.GetDayIndex(row.Date)]
	day.GrossMinor, day.FeesMinor, day.RefundsMinor = row.EarningMinor, -row.FeeMinor, -row.RefundMinor
	day.NetMinor = day.GrossMinor - day.FeesMinor - day.RefundsMinor
}

func (p *period) addOrderTotals(row db.ListDailyOrderTotalsRow) {
	day := &p.days[p.dates.GetDayIndex(row.Date)]
	day.OrderCount += row.OrderCount
	if row.ReasonCode != "" {
		day.CancelledCount += row.OrderCount
		p.countsByReason[api.CancelReasonCode(row.ReasonCode)] += row.OrderCount
	}
	p.acceptTime.addSamples(row.AcceptedCount, row.AcceptMs)
	p.packTime.addSamples(row.PackedCount, row.PackMs)
}

func (p *period) sumDays() api.ReportPeriod {
	total := api.ReportPeriod{
		From:                 types.Date{Time: p.dates.From},
		To:                   types.Date{Time: p.dates.To},
		MissedCount:          p.countsByReason[api.CancelReasonCodeMissed],
		AverageAcceptSeconds: p.acceptTime.getAverageSeconds(),
		AveragePackSeconds:   p.packTime.getAverageSeconds(),
	}
	for _, day := range p.days {
		total.OrderCount += day.OrderCount
		total.CancelledCount += day.CancelledCount
		total.GrossMinor += day.GrossMinor
		total.FeesMinor += day.FeesMinor
		total.RefundsMinor += day.RefundsMinor
		total.NetMinor += day.NetMinor
	}
	if total.OrderCount > 0 {
		total.CancellationRate = float64(total.CancelledCount) / float64(total.OrderCount)
	}
	return total
}

// listCancellations leaves out missed orders, which the report shows apart.
func (p *period) listCancellations() []api.CancellationCount {
	cancellations := []api.CancellationCount{}
	for code, orderCount := range p.countsByReason {
		if code != api.CancelReasonCodeMissed {
			cancellations = append(cancellations, api.CancellationCount{ReasonCode: code, OrderCount: orderCount})
		}
	}
	slices.SortFunc(cancellations, func(a, b api.CancellationCount) int {
		return cmp.Or(cmp.Compare(b.OrderCount, a.OrderCount), cmp.Compare(a.ReasonCode, b.ReasonCode))
	})
	return cancellations
}

type durationSum struct {
	sampleCount int64
	totalMs     int64
}

func (d *durationSum) addSamples(sampleCount, totalMs int64) {
	d.sampleCount += sampleCount
	d.totalMs += totalMs
}

// getAverageSeconds returns nil without samples.
func (d *durationSum) getAverageSeconds() *int64 {
	if d.sampleCount == 0 {
		return nil
	}
	average := time.Duration(d.totalMs/d.sampleCount) * time.Millisecond
	return new(int64(average.Round(time.Second).Seconds()))
}
