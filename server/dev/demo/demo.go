// Package demo seeds the development database with the stores behind the logins of dev/accounts.json.
package demo

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"pickbay/server/dev/fixture"
	"pickbay/server/dev/standin"
	"pickbay/server/internal/app"
	"pickbay/server/internal/database"
	"pickbay/server/internal/storetime"
)

const (
	timezone     = "America/New_York"
	historyDays  = 30
	findStoreSQL = "SELECT store_id FROM accounts WHERE email = $1"
)

//go:embed products.json
var productsJSON []byte

// Seeder creates the demo data. It moves Clock while it runs, so App must not be serving yet.
type Seeder struct {
	App      *app.App
	Owner    *pgxpool.Pool
	Clock    *standin.OffsetClock
	Accounts fixture.Accounts
}

// EnsureSeeded creates the demo data unless it exists, and returns the ID of the demo grocery.
func (s Seeder) EnsureSeeded(ctx context.Context) (uuid.UUID, error) {
	var storeID uuid.UUID
	err := s.Owner.QueryRow(ctx, findStoreSQL, s.Accounts.Accounts.Retailer.Email).Scan(&storeID)
	if !database.IsNoRows(err) {
		return storeID, err
	}
	// Seeding takes many transactions, and an interruption would leave part of the data for good.
	return s.seedStores(context.WithoutCancel(ctx))
}

func (s Seeder) seedStores(ctx context.Context) (uuid.UUID, error) {
	logins := s.Accounts.Accounts
	var products []fixture.Product
	if err := json.Unmarshal(productsJSON, &products); err != nil {
		return uuid.Nil, fmt.Errorf("parse products.json: %w", err)
	}
	location, err := storetime.LoadLocation(timezone)
	if err != nil {
		return uuid.Nil, err
	}
	now := s.Clock.Now().In(location)
	defer s.Clock.SetOffset(s.Clock.GetOffset())

	grocery, err := fixture.CreateStore(ctx, s.Owner, now.AddDate(0, 0, -historyDays-1), fixture.Options{
		Timezone: timezone, Retailer: logins.Retailer, Picker: logins.Picker, SecondPicker: logins.SecondPicker, Products: products,
	})
	if err != nil {
		return uuid.Nil, err
	}
	if err := s.seedEmptyStores(ctx); err != nil {
		return uuid.Nil, err
	}
	return grocery.ID, newOrderGenerator(s, grocery).generateOrders(ctx, now)
}

func (s Seeder) seedEmptyStores(ctx context.Context) error {
	logins := s.Accounts.Accounts
	for name, retailer := range map[string]fixture.Login{"Harbour Grocer": logins.NewRetailer, "Old Mill Stores": logins.SuspendedRetailer} {
		options := fixture.Options{Name: name, Timezone: timezone, IsEmpty: true, Retailer: retailer}
		if _, err := fixture.CreateStore(ctx, s.Owner, s.Clock.Now(), options); err != nil {
			return err
		}
	}
	_, err := s.Owner.Exec(ctx, "UPDATE accounts SET status = 'suspended' WHERE email = $1", logins.SuspendedRetailer.Email)
	return err
}
