package main

import (
	"context"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/app"
)

type commandConstructor func(open func(context.Context) (*app.App, error)) *cobra.Command

// runCommand runs an operator command in an App of its own, beside the running server.
func runCommand(t *testing.T, server *apitest.Server, newCommand commandConstructor, arguments ...string) (string, error) {
	command := newCommand(func(ctx context.Context) (*app.App, error) {
		return app.New(ctx, server.Config, server.Clock, server.Logger)
	})
	var output strings.Builder
	command.SetOut(&output)
	command.SetErr(io.Discard)
	command.SetArgs(arguments)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func TestAccountsSuspendEndsSessionsAndStreamsOnARunningInstance(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	stream := store.AsRetailer.OpenStream()

	_, err := runCommand(t, server, newAccountsCommand, "suspend", strings.ToUpper(store.Retailer.Email))

	require.NoError(t, err)
	stream.WaitUntilClosed()
	store.AsRetailer.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccountsRestoreAllowsSignInWithTheSamePassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store := server.CreateStore(fixture.Options{})
	_, err := runCommand(t, server, newAccountsCommand, "suspend", store.Picker.Email)
	require.NoError(t, err)

	output, err := runCommand(t, server, newAccountsCommand, "restore", store.Picker.Email)

	require.NoError(t, err)
	assert.Contains(t, output, "is active.")
	server.SignIn(store.Picker.Login, api.AccountRolePicker)
}

func TestAccountsSuspendRefusesAnUnknownEmail(t *testing.T) {
	t.Parallel()

	_, err := runCommand(t, apitest.StartServer(t), newAccountsCommand, "suspend", "nobody@example.test")

	assert.ErrorContains(t, err, "account nobody@example.test does not exist")
}
