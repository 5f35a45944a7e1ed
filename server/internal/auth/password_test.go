package auth_test

import (
	"net/http"
	"testing"

	"pickbay/server/api"
	"pickbay/server/internal/apitest"
)

func postPasswordChange(client *apitest.Client, currentPassword string) apitest.Response {
	return client.Post("/auth/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestChangePasswordReplacesThePassword(t *testing.T) {
	server, store := startServerWithStore(t)

	postPasswordChange(store.AsPicker, store.Picker.Password).RequireSuccess()

	postLogin(server, store.Picker.Email, store.Picker.Password, "picker").RequireError(http.StatusUnauthorized, "invalid_credentials")
	postLogin(server, store.Picker.Email, newPassword, "picker").RequireSuccess()
}

func TestChangePasswordEndsOnlyTheOtherSessions(t *testing.T) {
	server, store := startServerWithStore(t)
	otherDevice := server.SignIn(store.Retailer.Login, api.AccountRoleRetailer)

	postPasswordChange(store.AsRetailer, store.Retailer.Password).RequireSuccess()

	store.AsRetailer.Get("/me").RequireSuccess()
	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestChangePasswordRevokesAResetLink(t *testing.T) {
	server, store := startServerWithStore(t)
	token := requestResetToken(server, store.Retailer.Email)

	postPasswordChange(store.AsRetailer, store.Retailer.Password).RequireSuccess()

	inspectLink(server, token).RequireError(http.StatusNotFound, "link_invalid")
}

func TestChangePasswordAdmitsTenWrongCurrentPasswords(t *testing.T) {
	_, store := startServerWithStore(t)

	for range 10 {
		postPasswordChange(store.AsRetailer, "wrong").RequireFieldError("currentPassword", "wrong_password")
	}

	postPasswordChange(store.AsRetailer, store.Retailer.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}
