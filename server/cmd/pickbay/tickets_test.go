package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// startWithTicket returns a server that holds ticket 1001, and the client of its author.
func startWithTicket(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.StartServer(t)
	author := server.CreateStore(fixture.Options{IsEmpty: true}).AsRetailer
	author.Post("/support", api.NewSupportTicket{Subject: "Payout", Message: "Line one\nLine two"}).RequireSuccess()
	return server, author
}

func TestTicketsListPrintsEachTicketOnOneLine(t *testing.T) {
	server, _ := startWithTicket(t)

	output, err := runCommand(t, server, newTicketsCommand, "list")

	require.NoError(t, err)
	assert.Regexp(t, `\n1001 +open +2027-01-11T10:00:00Z +maria\S+ +"Green Corner Market" +"Payout" +"Line one\\nLine two"\n$`, output)
}

func TestTicketsCloseShowsTheTicketAsClosedToItsAuthor(t *testing.T) {
	server, author := startWithTicket(t)

	_, err := runCommand(t, server, newTicketsCommand, "close", "1001")

	require.NoError(t, err)
	assert.Equal(t, api.SupportTicketStateClosed, apitest.Decode[api.SupportTicketPage](author.Get("/support")).Items[0].State)
}

func TestTicketsListIncludesClosedTicketsOnlyWithAll(t *testing.T) {
	server, _ := startWithTicket(t)
	require.NoError(t, server.Support.CloseTicket(t.Context(), 1001))

	openOutput, err := runCommand(t, server, newTicketsCommand, "list")
	require.NoError(t, err)
	allOutput, err := runCommand(t, server, newTicketsCommand, "list", "--all")
	require.NoError(t, err)

	assert.NotContains(t, openOutput, "Payout")
	assert.Contains(t, allOutput, "Payout")
}

func TestTicketsCloseRefusesAnUnknownNumber(t *testing.T) {
	server, _ := startWithTicket(t)

	_, err := runCommand(t, server, newTicketsCommand, "close", "7")

	assert.ErrorContains(t, err, "ticket 7 does not exist")
}
