package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func startServerWithStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{})
}

func postLogin(server *apitest.Server, email, password string, role api.AccountRole) apitest.Response {
	return server.NewClient("").Post("/auth/login", api.LoginRequest{Email: email, Password: password, Role: role})
}

func TestLoginReturnsTheAccount(t *testing.T) {
	server, store := startServerWithStore(t)

	account := apitest.Decode[api.Session](postLogin(server, store.Picker.Email, store.Picker.Password, "picker")).Account

	assert.Equal(t, store.Picker.AccountID, account.ID)
	assert.Equal(t, store.ID, account.StoreID)
	assert.Equal(t, api.AccountRolePicker, account.Role)
}

func TestLoginIgnoresCaseAndPaddingOfTheEmail(t *testing.T) {
	server, store := startServerWithStore(t)

	response := postLogin(server, " "+strings.ToUpper(store.Retailer.Email)+" ", store.Retailer.Password, "retailer")

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestUnknownEmailAndWrongPasswordGetTheSameRefusal(t *testing.T) {
	server, store := startServerWithStore(t)

	unknownEmail := postLogin(server, "nobody@example.test", "wrong", "retailer")
	wrongPassword := postLogin(server, store.Retailer.Email, "wrong", "retailer")

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLoginWithTheOtherRoleIsRefused(t *testing.T) {
	server, store := startServerWithStore(t)

	postLogin(server, store.Picker.Email, store.Picker.Password, "retailer").RequireError(http.StatusForbidden, "wrong_role")
	postLogin(server, store.Retailer.Email, store.Retailer.Password, "picker").RequireError(http.StatusForbidden, "wrong_role")
}

func TestLoginOfASuspendedAccountIsRefused(t *testing.T) {
	server, store := startServerWithStore(t)
	server.Exec("UPDATE accounts SET status = 'suspended'")

	postLogin(server, store.Retailer.Email, store.Retailer.Password, "retailer").RequireError(http.StatusForbidden, "inactive")
}

func TestWrongPasswordRevealsNeitherStatusNorRole(t *testing.T) {
	server, store := startServerWithStore(t)
	server.Exec("UPDATE accounts SET status = 'suspended'")

	postLogin(server, store.Retailer.Email, "wrong", "picker").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLoginRefusesASuffixBeyondTheLengthThatBcryptCompares(t *testing.T) {
	server, _ := startServerWithStore(t)
	login := fixture.Login{Email: "long@example.test", Password: strings.Repeat("a", 72)}
	server.CreateStore(fixture.Options{Retailer: login})

	postLogin(server, login.Email, login.Password+"b", "retailer").RequireError(http.StatusUnauthorized, "invalid_credentials")
}
