package database_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/database"
)

const insufficientPrivilegeCode = "42501"

// sqlSession runs plain SQL on the server's own login, with no handler or service in between.
type sqlSession struct {
	t          *testing.T
	connection *pgx.Conn
}

// startStoreWithOrders returns a store whose first picker has deliveries 1001 (preparing), 1002 (packed) and
// 1003 (completed) and pickup 1004 (packed), while 1005 is pending.
func startStoreWithOrders(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return server, createStoreWithOrders(server)
}

func createStoreWithOrders(server *apitest.Server) *apitest.Store {
	store := server.CreateStore(fixture.Options{})
	for _, status := range []api.OrderStatus{"preparing", "packed", "completed"} {
		store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), status)
	}
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusPacked)
	store.PlaceOrder(api.FulfilmentPickup)
	return store
}

func openSession(t *testing.T, server *apitest.Server) sqlSession {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(t.Context()) })
	return sqlSession{t: t, connection: connection}
}

func (s sqlSession) assumeRole(role database.Role, store *apitest.Store, person fixture.Person) sqlSession {
	s.countAffectedRows(fmt.Sprintf("SET ROLE %s; SET pickbay.store_id = '%s'; SET pickbay.member_id = '%s'", role, store.ID, person.MemberID))
	return s
}

// countAffectedRows returns how many rows sql selected or changed.
func (s sqlSession) countAffectedRows(sql string) int {
	s.t.Helper()
	tag, err := s.connection.Exec(s.t.Context(), sql)
	require.NoError(s.t, err, sql)
	return int(tag.RowsAffected())
}

func (s sqlSession) assertDenied(statements ...string) {
	s.t.Helper()
	for _, sql := range statements {
		_, err := s.connection.Exec(s.t.Context(), sql)
		var pgError *pgconn.PgError
		if assert.ErrorAs(s.t, err, &pgError, sql) {
			assert.Equal(s.t, insufficientPrivilegeCode, pgError.Code, "%s: %s", sql, pgError.Message)
		}
	}
}

func startPickerSession(t *testing.T) sqlSession {
	t.Helper()
	server, store := startStoreWithOrders(t)
	return openSession(t, server).assumeRole(database.RolePicker, store, store.Picker)
}

func TestLoginWithoutARoleReadsNothing(t *testing.T) {
	server, _ := startStoreWithOrders(t)

	openSession(t, server).assertDenied("SELECT FROM orders", "SELECT FROM accounts", "SELECT FROM wallet_transactions")
}

func TestPickerCannotReadMoneyOrAddresses(t *testing.T) {
	startPickerSession(t).assertDenied(
		"SELECT FROM wallet_transactions",
		"SELECT total_minor FROM orders",
		"SELECT id FROM orders WHERE total_minor > 500",
		"SELECT delivery_address FROM orders",
		"SELECT delivery_note FROM orders",
		"SELECT unit_price_minor FROM order_items",
		"SELECT price_minor FROM products",
		"SELECT fee_basis_points FROM stores",
		"SELECT response FROM idempotency_keys",
	)
}

func TestPickerCannotReadAccountsOrTheTeam(t *testing.T) {
	startPickerSession(t).assertDenied("SELECT FROM accounts", "SELECT FROM sessions", "SELECT FROM team_members")
}

func TestPickerSeesOnlyAssignedOrders(t *testing.T) {
	session := startPickerSession(t)

	assert.Equal(t, 4, session.countAffectedRows("SELECT FROM orders"))
	assert.Equal(t, 8, session.countAffectedRows("SELECT FROM order_items"))
}

func TestPickerReachesNoRowOfAnotherPicker(t *testing.T) {
	server, store := startStoreWithOrders(t)
	session := openSession(t, server).assumeRole(database.RolePicker, store, store.SecondPicker)

	for _, sql := range []string{
		"SELECT FROM orders", "SELECT FROM order_items", "SELECT FROM order_events",
		"SELECT FROM picker_orders", "SELECT FROM picker_order_items",
		"UPDATE orders SET status = 'completed'", "UPDATE order_items SET picked = true",
	} {
		assert.Zero(t, session.countAffectedRows(sql), sql)
	}
}

func TestPickerCanFlagItemsAndPack(t *testing.T) {
	session := startPickerSession(t)

	session.countAffectedRows("UPDATE order_items SET picked = true WHERE NOT picked")

	assert.Equal(t, 1, session.countAffectedRows("UPDATE orders SET status = 'packed' WHERE number = 1001"))
}

func TestPickerCanCompleteAPackedPickup(t *testing.T) {
	assert.Equal(t, 1, startPickerSession(t).countAffectedRows("UPDATE orders SET status = 'completed' WHERE number = 1004"))
}

func TestPickerCannotPackUnpickedItems(t *testing.T) {
	startPickerSession(t).assertDenied("UPDATE orders SET status = 'packed' WHERE number = 1001")
}

func TestPickerCannotTakeAnyOtherStep(t *testing.T) {
	startPickerSession(t).assertDenied(
		"UPDATE orders SET status = 'cancelled' WHERE number = 1001",
		"UPDATE orders SET status = 'completed' WHERE number = 1001",
		"UPDATE orders SET status = 'preparing' WHERE number = 1002",
		"UPDATE orders SET status = 'dispatched' WHERE number = 1002",
		"UPDATE orders SET status = 'completed' WHERE number = 1002",
		"UPDATE orders SET status = 'packed' WHERE number = 1003",
	)
}

func TestPickerCannotChangeFlagsAfterPacking(t *testing.T) {
	startPickerSession(t).assertDenied("UPDATE order_items SET picked = false WHERE picked")
}

func TestPickerCannotWriteAnythingElse(t *testing.T) {
	startPickerSession(t).assertDenied(
		"UPDATE orders SET total_minor = 0",
		"UPDATE orders SET picker_id = NULL",
		"UPDATE order_items SET qty = 1",
		"UPDATE products SET stock_count = 0",
		"UPDATE stores SET paused = true",
		"DELETE FROM orders",
		"DELETE FROM order_items",
		"INSERT INTO order_events DEFAULT VALUES",
		"INSERT INTO wallet_transactions DEFAULT VALUES",
	)
}

func TestRoleWithAStoreSeesOnlyThatStoresRows(t *testing.T) {
	server, store := startStoreWithOrders(t)
	createStoreWithOrders(server)

	for _, role := range []database.Role{database.RoleRetailer, database.RoleSystem} {
		session := openSession(t, server).assumeRole(role, store, store.Retailer)
		for table, expectedCount := range map[string]int{
			"stores": 1, "accounts": 3, "team_members": 3, "products": 6,
			"orders": 5, "order_items": 10, "order_events": 18, "wallet_transactions": 2,
		} {
			assert.Equal(t, expectedCount, session.countAffectedRows("SELECT FROM "+table), "%s reads %s", role, table)
		}
	}
}

func TestRetailerWithoutAStoreSeesNoRows(t *testing.T) {
	server, _ := startStoreWithOrders(t)
	session := openSession(t, server)

	session.countAffectedRows("SET ROLE pickbay_retailer")

	assert.Zero(t, session.countAffectedRows("SELECT FROM orders"))
}

func TestRetailerCannotWriteIntoAnotherStore(t *testing.T) {
	server, store := startStoreWithOrders(t)
	otherStore := server.CreateStore(fixture.Options{})
	session := openSession(t, server).assumeRole(database.RoleRetailer, otherStore, otherStore.Retailer)

	assert.Zero(t, session.countAffectedRows("UPDATE order_items SET picked = false"))
	session.assertDenied(fmt.Sprintf(
		"INSERT INTO team_members (id, store_id, role, name, phone) VALUES (gen_random_uuid(), '%s', 'driver', 'Eve', '')", store.ID))
}

func TestRetailerCannotReadCredentialsOrChangeAmounts(t *testing.T) {
	server, store := startStoreWithOrders(t)

	openSession(t, server).assumeRole(database.RoleRetailer, store, store.Retailer).assertDenied(
		"SELECT password_hash FROM accounts",
		"SELECT FROM sessions",
		"SELECT response FROM idempotency_keys",
		"UPDATE orders SET total_minor = 99999",
		"UPDATE orders SET status = 'completed'",
		"UPDATE stores SET fee_basis_points = 0",
		"INSERT INTO wallet_transactions DEFAULT VALUES",
	)
}

func TestEveryTableWithAStoreIDHasRowLevelSecurity(t *testing.T) {
	t.Parallel()

	unprotectedTables := apitest.QueryValue[[]string](apitest.StartServer(t), `
		SELECT array_agg(relname::text) FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relkind = 'r' AND attname = 'store_id' AND NOT relrowsecurity`)

	assert.Empty(t, unprotectedTables)
}
