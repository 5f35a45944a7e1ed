package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

const (
	invitedEmail = "ines@example.test"
	newPassword  = "correct horse battery"
)

// startServerWithInvite returns a server whose new store has invited its retailer, and that invite's token.
func startServerWithInvite(t *testing.T) (server *apitest.Server, token string) {
	t.Parallel()
	server = apitest.StartServer(t)
	server.NewMarketplaceClient().Post("/marketplace/stores", api.NewStore{
		Name: "Harbour Foods", Timezone: "UTC", Currency: "GBP", RetailerName: "Ines", RetailerEmail: " Ines@Example.test ",
	}).RequireSuccess()
	return server, server.WaitForLinkToken(invitedEmail)
}

func postReset(server *apitest.Server, email string) apitest.Response {
	return server.NewClient("").Post("/auth/reset", api.PasswordResetRequest{Email: email})
}

func requestResetToken(server *apitest.Server, email string) string {
	postReset(server, email).RequireSuccess()
	return server.WaitForLinkToken(email)
}

func inspectLink(server *apitest.Server, token string) apitest.Response {
	return server.NewClient("").Post("/auth/link/inspect", api.AccountLinkQuery{Token: token})
}

func TestInviteActivatesTheRetailer(t *testing.T) {
	server, token := startServerWithInvite(t)

	server.RedeemLink(token, newPassword).RequireSuccess()

	session := apitest.Decode[api.Session](postLogin(server, invitedEmail, newPassword, "retailer"))
	assert.Equal(t, api.AccountStatusActive, session.Account.Status)
}

func TestInspectDescribesTheLinkWithoutUsingItUp(t *testing.T) {
	server, token := startServerWithInvite(t)

	link := apitest.Decode[api.AccountLink](inspectLink(server, token))

	assert.Equal(t, api.AccountLink{Purpose: "invite", Email: invitedEmail, Role: "retailer", StoreName: "Harbour Foods"}, link)
	server.RedeemLink(token, newPassword).RequireSuccess()
}

func TestLinkWorksOnceAmongParallelRequests(t *testing.T) {
	server, token := startServerWithInvite(t)

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			if server.RedeemLink(token, newPassword).Status == http.StatusNoContent {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestInviteExpiresAfter7Days(t *testing.T) {
	server, token := startServerWithInvite(t)

	server.Clock.Advance(7*24*time.Hour - time.Second)
	inspectLink(server, token).RequireSuccess()
	server.Clock.Advance(time.Second)

	server.RedeemLink(token, newPassword).RequireError(http.StatusNotFound, "link_invalid")
}

func TestTokenIsStoredAsItsHash(t *testing.T) {
	server, token := startServerWithInvite(t)

	assert.True(t, apitest.QueryValue[bool](server, "SELECT token_hash = sha256($1::bytea) FROM account_links", []byte(token)))
}

func TestRefusedPasswordLeavesTheLinkValid(t *testing.T) {
	server, token := startServerWithInvite(t)

	server.RedeemLink(token, "1234567").RequireFieldError("password", "too_short")
	server.RedeemLink(token, strings.Repeat("é", 37)).RequireFieldError("password", "password_too_long")

	server.RedeemLink(token, newPassword).RequireSuccess()
}

func TestMailedLinkOpensAPageThatSendsNoReferrer(t *testing.T) {
	server, token := startServerWithInvite(t)
	require.Contains(t, server.WaitForMail(invitedEmail)[0].HTML, `href="`+server.URL+"/account/invite#token="+token+`"`)

	page := server.NewClient("").Get("/account/invite")

	assert.Equal(t, http.StatusOK, page.Status)
	assert.Equal(t, "no-referrer", page.Header.Get("Referrer-Policy"))
}

func TestResetRequestOfAnInvitedAccountSendsANewInvite(t *testing.T) {
	server, _ := startServerWithInvite(t)

	token := requestResetToken(server, invitedEmail)

	assert.Equal(t, api.LinkPurposeInvite, apitest.Decode[api.AccountLink](inspectLink(server, token)).Purpose)
}

func TestResetReplacesThePassword(t *testing.T) {
	server, store := startServerWithStore(t)

	server.RedeemLink(requestResetToken(server, store.Picker.Email), newPassword).RequireSuccess()

	postLogin(server, store.Picker.Email, store.Picker.Password, "picker").RequireError(http.StatusUnauthorized, "invalid_credentials")
	postLogin(server, store.Picker.Email, newPassword, "picker").RequireSuccess()
}

func TestResetEndsSessionsAndStreams(t *testing.T) {
	server, store := startServerWithStore(t)
	stream := store.AsRetailer.OpenStream()

	server.RedeemLink(requestResetToken(server, store.Retailer.Email), newPassword).RequireSuccess()

	stream.WaitUntilClosed()
	postRefresh(server, store.AsRetailer.Session.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestResetRequestAloneEndsNoSession(t *testing.T) {
	server, store := startServerWithStore(t)

	requestResetToken(server, store.Retailer.Email)

	store.AsRetailer.Get("/me").RequireSuccess()
}

func TestResetLinkExpiresAfter1Hour(t *testing.T) {
	server, store := startServerWithStore(t)
	token := requestResetToken(server, store.Retailer.Email)

	server.Clock.Advance(time.Hour - time.Second)
	inspectLink(server, token).RequireSuccess()
	server.Clock.Advance(time.Second)

	server.RedeemLink(token, newPassword).RequireError(http.StatusNotFound, "link_invalid")
}

func TestNewResetLinkRevokesTheEarlierOne(t *testing.T) {
	server, store := startServerWithStore(t)
	earlierToken := requestResetToken(server, store.Retailer.Email)

	requestResetToken(server, store.Retailer.Email)

	server.RedeemLink(earlierToken, newPassword).RequireError(http.StatusNotFound, "link_invalid")
}

func TestResetRequestOfAnUnknownEmailSucceedsWithoutMail(t *testing.T) {
	server, _ := startServerWithStore(t)

	response := postReset(server, "nobody@example.test")

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, server.WaitForMail("nobody@example.test"))
}

func TestSuspensionRevokesTheLinkAndAllowsNoOther(t *testing.T) {
	server, store := startServerWithStore(t)
	token := requestResetToken(server, store.Retailer.Email)

	_, err := server.Auth.SetAccountSuspended(t.Context(), store.Retailer.Email, true)
	require.NoError(t, err)

	server.RedeemLink(token, newPassword).RequireError(http.StatusNotFound, "link_invalid")
	postReset(server, store.Retailer.Email).RequireSuccess()
	assert.Len(t, server.WaitForMail(store.Retailer.Email), 1)
}

func TestSuspendingTheRetailerPausesTheStore(t *testing.T) {
	server, store := startServerWithStore(t)

	_, err := server.Auth.SetAccountSuspended(t.Context(), store.Retailer.Email, true)

	require.NoError(t, err)
	store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), store.NewOrder(api.FulfilmentPickup)).
		RequireError(http.StatusConflict, "store_not_accepting_orders")
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server, store := startServerWithStore(t)
	requestResetToken(server, store.Retailer.Email)
	countRows := func(table string) int { return apitest.QueryValue[int](server, "SELECT count(*) FROM "+table) }

	server.AdvanceClock(14 * time.Minute)
	assert.Equal(t, []int{1, 1, 3}, []int{countRows("auth_attempts"), countRows("account_links"), countRows("sessions")})
	server.AdvanceClock(90 * 24 * time.Hour)
	assert.Equal(t, []int{0, 0, 0}, []int{countRows("auth_attempts"), countRows("account_links"), countRows("sessions")})
}
