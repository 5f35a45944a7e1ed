package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func postRefresh(server *apitest.Server, refreshToken string) apitest.Response {
	return server.NewClient("").Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: refreshToken})
}

func postLogout(client *apitest.Client) apitest.Response {
	return client.Post("/auth/logout", api.RefreshTokenRequest{RefreshToken: client.Session.RefreshToken})
}

func TestRequestWithoutAValidTokenIsRefused(t *testing.T) {
	server, store := startServerWithStore(t)

	for _, token := range []string{"", "nonsense", store.AsRetailer.Session.RefreshToken} {
		server.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestAccessTokenCannotRefresh(t *testing.T) {
	server, store := startServerWithStore(t)

	postRefresh(server, store.AsRetailer.Session.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server, store := startServerWithStore(t)

	server.AdvanceClock(15 * time.Minute)

	store.AsRetailer.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	server, store := startServerWithStore(t)
	server.AdvanceClock(time.Hour)

	store.AsRetailer.RefreshToken()

	assert.Equal(t, http.StatusOK, store.AsRetailer.Get("/me").Status)
}

func TestRefreshSurvivesLostResponses(t *testing.T) {
	server, store := startServerWithStore(t)
	postRefresh(server, store.AsRetailer.Session.RefreshToken).RequireSuccess()
	postRefresh(server, store.AsRetailer.Session.RefreshToken).RequireSuccess()

	store.AsRetailer.RefreshToken()

	assert.Equal(t, http.StatusOK, postRefresh(server, store.AsRetailer.Session.RefreshToken).Status)
}

func TestRefreshTokenThatWasSupersededTwiceEndsTheSession(t *testing.T) {
	server, store := startServerWithStore(t)
	firstToken := store.AsRetailer.Session.RefreshToken
	store.AsRetailer.RefreshToken()
	store.AsRetailer.RefreshToken()

	postRefresh(server, firstToken).RequireError(http.StatusUnauthorized, "unauthenticated")

	store.AsRetailer.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionExpiresAfter90IdleDays(t *testing.T) {
	server, store := startServerWithStore(t)

	server.AdvanceClock(90 * 24 * time.Hour)

	postRefresh(server, store.AsRetailer.Session.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionInUseOutlasts90Days(t *testing.T) {
	server, store := startServerWithStore(t)
	server.AdvanceClock(60 * 24 * time.Hour)
	store.AsRetailer.RefreshToken()

	server.AdvanceClock(60 * 24 * time.Hour)

	assert.Equal(t, http.StatusOK, postRefresh(server, store.AsRetailer.Session.RefreshToken).Status)
}

func TestLogoutRevokesBothTokens(t *testing.T) {
	server, store := startServerWithStore(t)

	postLogout(store.AsRetailer).RequireSuccess()

	store.AsRetailer.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(server, store.AsRetailer.Session.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestLogoutClosesTheSessionsStream(t *testing.T) {
	_, store := startServerWithStore(t)
	stream := store.AsRetailer.OpenStream()

	postLogout(store.AsRetailer).RequireSuccess()

	stream.WaitUntilClosed()
}

func TestLogoutLeavesOtherDevicesSignedIn(t *testing.T) {
	server, store := startServerWithStore(t)
	otherDevice := server.SignIn(store.Retailer.Login, api.AccountRoleRetailer)

	postLogout(store.AsRetailer).RequireSuccess()

	assert.Equal(t, http.StatusOK, otherDevice.Get("/me").Status)
}

func TestLogoutCanBeRetried(t *testing.T) {
	_, store := startServerWithStore(t)
	postLogout(store.AsRetailer).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, postLogout(store.AsRetailer).Status)
}
