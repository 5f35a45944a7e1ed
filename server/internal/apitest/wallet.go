package apitest

import (
	"time"

	"pickbay/server/api"
)

// CompleteOrder places a pickup order for items, and takes it to completed.
func (s *Store) CompleteOrder(items ...api.NewOrderItem) api.Order {
	return s.AdvanceOrder(s.PlaceOrder(api.FulfilmentPickup, items...), api.OrderStatusCompleted)
}

// RefundOrder posts a refund as the marketplace.
func (s *Store) RefundOrder(order api.Order, amountMinor int64) Response {
	return s.AsMarketplace.Post(s.GetMarketplacePath("/orders/"+order.ID.String()+"/refunds"), api.WalletDebit{AmountMinor: amountMinor})
}

// CreatePayout posts a payout as the marketplace.
func (s *Store) CreatePayout(amountMinor int64) Response {
	return s.AsMarketplace.Post(s.GetMarketplacePath("/payouts"), api.WalletDebit{AmountMinor: amountMinor})
}

// GetWallet reads the wallet as the retailer.
func (s *Store) GetWallet() api.Wallet {
	return Decode[api.Wallet](s.AsRetailer.Get("/wallet"))
}

// AdvanceClock moves the server's clock, and renews the tokens of the retailer and the first picker.
func (s *Store) AdvanceClock(duration time.Duration) {
	s.AsRetailer.server.AdvanceClock(duration)
	s.AsRetailer.RefreshToken()
	s.AsPicker.RefreshToken()
}
