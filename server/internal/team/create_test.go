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

var inviteeLogin = fixture.Login{Email: "theo@example.test", Password: "correct horse battery"}

func startServerWithStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{})
}

func newPicker(email string) api.NewTeamMember {
	return api.NewTeamMember{Role: api.MemberRolePicker, Name: " Theo ", Phone: "020 7946 0018", Email: &email}
}

// invitePicker adds the picker of inviteeLogin, and returns them with their invite's token.
func invitePicker(server *apitest.Server, store *apitest.Store) (member api.TeamMember, token string) {
	member = apitest.Decode[api.TeamMember](store.AsRetailer.Post("/team", newPicker(inviteeLogin.Email)))
	return member, server.WaitForLinkToken(inviteeLogin.Email)
}

func getMemberPath(memberID uuid.UUID) string {
	return "/team/" + memberID.String()
}

func listMemberNames(store *apitest.Store) []string {
	var names []string
	for _, member := range apitest.Decode[api.TeamMemberPage](store.AsRetailer.Get("/team")).Items {
		names = append(names, member.Name)
	}
	return names
}

func TestAddedPickerSignsInFromTheInvite(t *testing.T) {
	server, store := startServerWithStore(t)
	member, token := invitePicker(server, store)
	require.Equal(t, api.AccountStatusInvited, *member.AccountStatus)

	server.RedeemLink(token, inviteeLogin.Password).RequireSuccess()

	account := server.SignIn(inviteeLogin, api.AccountRolePicker).Session.Account
	assert.Equal(t, store.ID, account.StoreID)
	assert.Equal(t, "Theo", account.DisplayName)
}

func TestAddedDriverHasNoAccount(t *testing.T) {
	_, store := startServerWithStore(t)

	member := apitest.Decode[api.TeamMember](store.AsRetailer.Post("/team",
		api.NewTeamMember{Role: api.MemberRoleDriver, Name: "ana", Phone: "+1 (202) 555-0114"}))

	assert.Nil(t, member.AccountID)
	assert.Equal(t, []string{"ana", "Diego", "Jonas", "Nadia"}, listMemberNames(store))
}

func TestInvalidMemberIsRefusedAndNotSaved(t *testing.T) {
	_, store := startServerWithStore(t)
	for _, test := range []struct {
		change              func(member *api.NewTeamMember)
		field, expectedCode string
	}{
		{func(member *api.NewTeamMember) { member.Name = " " }, "name", "required"},
		{func(member *api.NewTeamMember) { member.Phone = "call me" }, "phone", "invalid_phone"},
		{func(member *api.NewTeamMember) { member.Phone = "12345" }, "phone", "invalid_phone"},
		{func(member *api.NewTeamMember) { member.Email = nil }, "email", "required"},
		{func(member *api.NewTeamMember) { member.Email = new("theo@example") }, "email", "invalid_email"},
		{func(member *api.NewTeamMember) { member.Email = new("a@example.test\r\nBcc: b@example.test") }, "email", "invalid_email"},
		{func(member *api.NewTeamMember) { member.Email = new(" " + store.Retailer.Email) }, "email", "email_taken"},
		{func(member *api.NewTeamMember) { member.Role = api.MemberRoleDriver }, "email", "driver_has_no_email"},
	} {
		member := newPicker(inviteeLogin.Email)
		test.change(&member)
		store.AsRetailer.Post("/team", member).RequireFieldError(test.field, test.expectedCode)
	}
	assert.Equal(t, []string{"Diego", "Jonas", "Nadia"}, listMemberNames(store))
}

func TestPhonePastedFromContactsIsAccepted(t *testing.T) {
	_, store := startServerWithStore(t)

	store.AsRetailer.Patch(getMemberPath(store.Driver.MemberID),
		api.TeamMemberUpdate{Phone: new("\u202a+1\u00a0(202)\u00a0555\u20110114\u202c")}).RequireSuccess()
}

func TestRetriedAddSendsOneInvite(t *testing.T) {
	server, store := startServerWithStore(t)
	client := store.AsRetailer.WithIdempotencyKey("add-theo")

	client.Post("/team", newPicker(inviteeLogin.Email)).RequireSuccess()
	client.Post("/team", newPicker(inviteeLogin.Email)).RequireSuccess()

	assert.Len(t, server.WaitForMail(inviteeLogin.Email), 1)
}

func TestTeamIsLimitedTo500Members(t *testing.T) {
	server, store := startServerWithStore(t)
	server.Exec(`INSERT INTO team_members (id, store_id, role, name, phone)
		SELECT gen_random_uuid(), $1, 'driver', 'Driver', '' FROM generate_series(1, 496)`, store.ID)

	store.AsRetailer.Post("/team", newPicker("first@example.test")).RequireSuccess()

	store.AsRetailer.Post("/team", newPicker("second@example.test")).RequireFieldError("name", "team_full")
}

func TestResentInviteRevokesTheEarlierOne(t *testing.T) {
	server, store := startServerWithStore(t)
	member, earlierToken := invitePicker(server, store)

	store.AsRetailer.Post(getMemberPath(member.ID)+"/invite", nil).RequireSuccess()

	server.RedeemLink(earlierToken, inviteeLogin.Password).RequireError(http.StatusNotFound, "link_invalid")
	server.RedeemLink(server.WaitForLinkToken(inviteeLogin.Email), inviteeLogin.Password).RequireSuccess()
}

func TestSixthInviteIn15MinutesIsRefused(t *testing.T) {
	server, store := startServerWithStore(t)
	member, _ := invitePicker(server, store)
	for range 4 {
		store.AsRetailer.Post(getMemberPath(member.ID)+"/invite", nil).RequireSuccess()
	}

	store.AsRetailer.Post(getMemberPath(member.ID)+"/invite", nil).RequireError(http.StatusTooManyRequests, "too_many_mails")
}

func TestOnlyAnInvitedPickerGetsAnotherInvite(t *testing.T) {
	_, store := startServerWithStore(t)

	for _, memberID := range []uuid.UUID{store.Picker.MemberID, store.Driver.MemberID} {
		store.AsRetailer.Post(getMemberPath(memberID)+"/invite", nil).RequireError(http.StatusConflict, "not_invited")
	}
}
