package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func setActive(store *apitest.Store, memberID uuid.UUID, isActive bool) apitest.Response {
	return store.AsRetailer.Patch(getMemberPath(memberID), api.TeamMemberUpdate{Active: &isActive})
}

func postPickerLogin(server *apitest.Server, login fixture.Login) apitest.Response {
	return server.NewClient("").Post("/auth/login", api.LoginRequest{Email: login.Email, Password: login.Password, Role: "picker"})
}

func placeOrderWithStatus(store *apitest.Store, status api.OrderStatus) api.Order {
	return store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), status)
}

func requireMemberNotFound(client *apitest.Client, memberID uuid.UUID) {
	path := getMemberPath(memberID)
	client.Patch(path, api.TeamMemberUpdate{Name: new("Changed")}).RequireError(http.StatusNotFound, "not_found")
	client.Delete(path).RequireError(http.StatusNotFound, "not_found")
	client.Post(path+"/invite", nil).RequireError(http.StatusNotFound, "not_found")
	client.Get(path+"/orders").RequireError(http.StatusNotFound, "not_found")
}

func TestEditWithTheSameEmailRenamesTheAccountAndKeepsItsSession(t *testing.T) {
	_, store := startServerWithStore(t)

	member := apitest.Decode[api.TeamMember](store.AsRetailer.Patch(getMemberPath(store.Picker.MemberID),
		api.TeamMemberUpdate{Name: new("Jonas Berg"), Phone: new("555 0199"), Email: new(" " + store.Picker.Email)}))

	assert.Equal(t, "555 0199", member.Phone)
	assert.Equal(t, "Jonas Berg", apitest.Decode[api.Account](store.AsPicker.Get("/me")).DisplayName)
}

func TestNewEmailRevokesTheInviteAndInvitesTheNewAddress(t *testing.T) {
	server, store := startServerWithStore(t)
	member, earlierToken := invitePicker(server, store)

	store.AsRetailer.Patch(getMemberPath(member.ID), api.TeamMemberUpdate{Email: new("new@example.test")}).RequireSuccess()

	server.RedeemLink(earlierToken, inviteeLogin.Password).RequireError(http.StatusNotFound, "link_invalid")
	server.RedeemLink(server.WaitForLinkToken("new@example.test"), inviteeLogin.Password).RequireSuccess()
}

func TestNewEmailDiscardsTheSessionsAndThePassword(t *testing.T) {
	server, store := startServerWithStore(t)

	store.AsRetailer.Patch(getMemberPath(store.Picker.MemberID), api.TeamMemberUpdate{Email: new("new@example.test")}).RequireSuccess()

	store.AsPicker.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	postPickerLogin(server, fixture.Login{Email: "new@example.test", Password: store.Picker.Password}).
		RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestDeactivatedPickersRequestStreamAndSignInAreRefused(t *testing.T) {
	server, store := startServerWithStore(t)
	stream := store.AsPicker.OpenStream()

	setActive(store, store.Picker.MemberID, false).RequireSuccess()

	stream.WaitUntilClosed()
	store.AsPicker.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	postPickerLogin(server, store.Picker.Login).RequireError(http.StatusForbidden, "inactive")
}

func TestReactivatedPickerSignsInWithTheSamePassword(t *testing.T) {
	server, store := startServerWithStore(t)
	setActive(store, store.Picker.MemberID, false).RequireSuccess()

	setActive(store, store.Picker.MemberID, true).RequireSuccess()

	store.AsPicker.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	postPickerLogin(server, store.Picker.Login).RequireSuccess()
}

func TestDeactivationRevokesTheInviteAndReactivationSendsAnother(t *testing.T) {
	server, store := startServerWithStore(t)
	member, earlierToken := invitePicker(server, store)

	setActive(store, member.ID, false).RequireSuccess()
	server.RedeemLink(earlierToken, inviteeLogin.Password).RequireError(http.StatusNotFound, "link_invalid")
	setActive(store, member.ID, true).RequireSuccess()

	server.RedeemLink(server.WaitForLinkToken(inviteeLogin.Email), inviteeLogin.Password).RequireSuccess()
}

func TestReactivationDoesNotLiftAnOperatorsSuspension(t *testing.T) {
	server, store := startServerWithStore(t)
	_, err := server.Auth.SetAccountSuspended(t.Context(), store.Picker.Email, true)
	require.NoError(t, err)

	setActive(store, store.Picker.MemberID, false).RequireSuccess()
	setActive(store, store.Picker.MemberID, true).RequireSuccess()

	postPickerLogin(server, store.Picker.Login).RequireError(http.StatusForbidden, "inactive")
}

func TestOperatorsRestoreDoesNotReactivate(t *testing.T) {
	server, store := startServerWithStore(t)
	setActive(store, store.Picker.MemberID, false).RequireSuccess()

	status, err := server.Auth.SetAccountSuspended(t.Context(), store.Picker.Email, false)

	require.NoError(t, err)
	assert.Equal(t, api.AccountStatusSuspended, status)
}

func TestOpenOrdersBlockDeactivationAndRemoval(t *testing.T) {
	_, store := startServerWithStore(t)
	preparing, packed := placeOrderWithStatus(store, "preparing"), placeOrderWithStatus(store, "packed")
	placeOrderWithStatus(store, "completed")

	for _, response := range []apitest.Response{
		setActive(store, store.Picker.MemberID, false),
		store.AsRetailer.Delete(getMemberPath(store.Picker.MemberID)),
	} {
		refusal := response.RequireError(http.StatusConflict, "member_has_orders")
		assert.Equal(t, []any{preparing.Number, packed.Number}, refusal.Params["orderNumbers"])
	}
	store.AsPicker.Get("/me").RequireSuccess()
}

func TestAcceptedOrderBlocksItsDriversDeactivation(t *testing.T) {
	_, store := startServerWithStore(t)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), "accepted")
	store.AsRetailer.AssignMember(order, api.MemberRoleDriver, store.Driver.MemberID).RequireSuccess()

	setActive(store, store.Driver.MemberID, false).RequireError(http.StatusConflict, "member_has_orders")
}

func TestReassignmentUnblocksDeactivation(t *testing.T) {
	_, store := startServerWithStore(t)
	order := placeOrderWithStatus(store, "preparing")

	store.AsRetailer.AssignMember(order, api.MemberRolePicker, store.SecondPicker.MemberID).RequireSuccess()

	setActive(store, store.Picker.MemberID, false).RequireSuccess()
}

func TestWorkloadCountsAndListsOnlyOpenOrders(t *testing.T) {
	_, store := startServerWithStore(t)
	order := placeOrderWithStatus(store, "packed")
	placeOrderWithStatus(store, "completed")

	members := apitest.Decode[api.TeamMemberPage](store.AsRetailer.Get("/team")).Items
	orders := apitest.Decode[api.MemberOrderPage](store.AsRetailer.Get(getMemberPath(store.Picker.MemberID) + "/orders")).Items

	assert.Equal(t, []int64{0, 1, 0}, []int64{members[0].OpenOrderCount, members[1].OpenOrderCount, members[2].OpenOrderCount})
	assert.Equal(t, []api.MemberOrder{{ID: order.ID, Number: order.Number, CustomerFirstName: "Amira", Status: "packed"}}, orders)
}

func TestRemovedPickerIsSignedOutAndGone(t *testing.T) {
	_, store := startServerWithStore(t)
	stream := store.AsPicker.OpenStream()

	store.AsRetailer.Delete(getMemberPath(store.Picker.MemberID)).RequireSuccess()

	stream.WaitUntilClosed()
	store.AsPicker.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	requireMemberNotFound(store.AsRetailer, store.Picker.MemberID)
}

func TestPastOrdersKeepARemovedPickersName(t *testing.T) {
	_, store := startServerWithStore(t)
	order := placeOrderWithStatus(store, "completed")

	store.AsRetailer.Delete(getMemberPath(store.Picker.MemberID)).RequireSuccess()

	assert.Equal(t, new("Jonas"), apitest.Decode[api.Order](store.AsRetailer.Get("/orders/"+order.ID.String())).PickerName)
}

func TestRemovalRevokesTheInviteAndFreesTheEmail(t *testing.T) {
	server, store := startServerWithStore(t)
	member, token := invitePicker(server, store)

	store.AsRetailer.Delete(getMemberPath(member.ID)).RequireSuccess()

	server.RedeemLink(token, inviteeLogin.Password).RequireError(http.StatusNotFound, "link_invalid")
	store.AsRetailer.Post("/team", newPicker(inviteeLogin.Email)).RequireSuccess()
}

func TestRetailersOwnMemberRowIsNeitherListedNorEditable(t *testing.T) {
	_, store := startServerWithStore(t)
	order := placeOrderWithStatus(store, "accepted")

	order = apitest.Decode[api.Order](store.AsRetailer.Put("/orders/"+order.ID.String()+"/picker/me", nil))

	assert.Equal(t, []string{"Diego", "Jonas", "Nadia"}, listMemberNames(store))
	requireMemberNotFound(store.AsRetailer, *order.PickerID)
}

func TestAnotherStoresMemberIsNotFound(t *testing.T) {
	server, store := startServerWithStore(t)

	requireMemberNotFound(server.CreateStore(fixture.Options{IsEmpty: true}).AsRetailer, store.Picker.MemberID)
}

func TestPickerCannotManageTheTeam(t *testing.T) {
	_, store := startServerWithStore(t)

	store.AsPicker.Post("/team", newPicker(inviteeLogin.Email)).RequireError(http.StatusForbidden, "forbidden")
	store.AsPicker.Delete(getMemberPath(store.SecondPicker.MemberID)).RequireError(http.StatusForbidden, "forbidden")
}

func TestTeamChangeReachesTheRetailersStream(t *testing.T) {
	_, store := startServerWithStore(t)
	stream := store.AsRetailer.OpenStream()

	setActive(store, store.Driver.MemberID, false).RequireSuccess()

	stream.WaitFor(api.StreamEventTypeTeamChanged)
}
