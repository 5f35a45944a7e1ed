package demo

import (
	"context"
	"time"

	"pickbay/server/api"
)

// refundFirstLine refunds the first line of a completed order.
func (g *orderGenerator) refundFirstLine(ctx context.Context, order api.Order) error {
	item := order.Items[0]
	_, err := g.App.Wallet.RefundOrder(ctx, g.marketplace, order.ID, api.WalletDebit{
		AmountMinor: *item.LineTotalMinor, Note: item.Name + " arrived damaged",
	})
	return err
}

// payOutOnFriday pays the balance out at 06:00, if the order at nextOrderTime is the first of a Friday.
func (g *orderGenerator) payOutOnFriday(ctx context.Context, nextOrderTime time.Time) error {
	year, month, day := nextOrderTime.Date()
	payoutTime := time.Date(year, month, day, 6, 0, 0, 0, nextOrderTime.Location())
	if payoutTime.Weekday() != time.Friday || g.Clock.Now().After(payoutTime) || nextOrderTime.Before(payoutTime) {
		return nil
	}
	g.Clock.SetTime(payoutTime)
	wallet, err := g.App.Wallet.GetWallet(ctx, g.marketplace)
	if err != nil || wallet.BalanceMinor <= 0 {
		return err
	}
	_, err = g.App.Wallet.CreatePayout(ctx, g.marketplace, api.WalletDebit{AmountMinor: wallet.BalanceMinor, Note: "Weekly payout"})
	return err
}
