package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/internal/apitest"
)

// runStoresCreate passes valid flags and then overrides; the last value of a flag applies.
func runStoresCreate(t *testing.T, server *apitest.Server, overrides ...string) error {
	_, err := runCommand(t, server, newStoresCommand, append([]string{
		"create", "--name=Harbour Foods", "--timezone=Europe/London", "--currency=GBP", "--fee-basis-points=1000",
		"--retailer-name=Ines", "--retailer-email=ines@example.test",
	}, overrides...)...)
	return err
}

func TestStoresCreateHasARunningInstanceMailTheInvite(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	require.NoError(t, runStoresCreate(t, server))
	server.AdvanceClock(0)

	messages := server.WaitForMail("ines@example.test")
	require.Len(t, messages, 1)
	assert.Equal(t, "Set up Harbour Foods on Pickbay", messages[0].Subject)
}

func TestStoresCreateNamesAnInvalidValue(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for flag, expectedMessage := range map[string]string{
		"--name=":                  "name: ",
		"--fee-basis-points=10001": "feeBasisPoints: number must be at most 10000",
		"--timezone=Mars/Olympus":  `timezone "Mars/Olympus" is not an IANA name`,
		"--retailer-email=ines":    "retailerEmail is not an email address",
	} {
		assert.ErrorContains(t, runStoresCreate(t, server, flag), expectedMessage)
	}
	assert.Zero(t, apitest.QueryValue[int](server, "SELECT count(*) FROM stores"))
}
