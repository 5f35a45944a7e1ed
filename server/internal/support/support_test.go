package support_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func startStore(t *testing.T) (*apitest.Server, *apitest.Store) {
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.CreateStore(fixture.Options{})
}

func postTicket(client *apitest.Client, subject string) apitest.Response {
	return client.Post("/support", api.NewSupportTicket{Subject: subject, Message: "The payout is missing."})
}

func listSubjects(client *apitest.Client, query string) (subjects []string, nextCursor *string) {
	page := apitest.Decode[api.SupportTicketPage](client.Get("/support" + query))
	for _, ticket := range page.Items {
		subjects = append(subjects, ticket.Subject)
	}
	return subjects, page.NextCursor
}

func TestTicketIsMailedToSupportWithTheAuthorAsReplyTo(t *testing.T) {
	server, store := startStore(t)

	postTicket(store.AsPicker, "Payout").RequireSuccess()

	messages := server.WaitForMail(server.Config.SupportEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "[Ticket 1001] Payout", messages[0].Subject)
	assert.Equal(t, store.Picker.Email, messages[0].ReplyTo)
	assert.Contains(t, messages[0].Text, "The payout is missing.")
}

func TestSubjectBecomesOneLine(t *testing.T) {
	_, store := startStore(t)

	ticket := apitest.Decode[api.SupportTicket](postTicket(store.AsRetailer, " Payout\r\nis late "))

	assert.Equal(t, "Payout is late", ticket.Subject)
}

func TestEachAccountSeesOnlyItsOwnTickets(t *testing.T) {
	_, store := startStore(t)
	postTicket(store.AsRetailer, "From the retailer").RequireSuccess()
	postTicket(store.AsPicker, "From the picker").RequireSuccess()

	retailerSubjects, _ := listSubjects(store.AsRetailer, "")
	pickerSubjects, _ := listSubjects(store.AsPicker, "")

	assert.Equal(t, []string{"From the retailer"}, retailerSubjects)
	assert.Equal(t, []string{"From the picker"}, pickerSubjects)
}

func TestTicketsArePagedNewestFirst(t *testing.T) {
	_, store := startStore(t)
	for _, subject := range []string{"First", "Second", "Third"} {
		postTicket(store.AsRetailer, subject).RequireSuccess()
	}

	firstPage, cursor := listSubjects(store.AsRetailer, "?limit=2")
	require.NotNil(t, cursor)
	secondPage, _ := listSubjects(store.AsRetailer, "?limit=2&cursor="+*cursor)

	assert.Equal(t, []string{"Third", "Second"}, firstPage)
	assert.Equal(t, []string{"First"}, secondPage)
}

func TestRetriedTicketIsMailedOnce(t *testing.T) {
	server, store := startStore(t)
	client := store.AsRetailer.WithIdempotencyKey("ticket")

	postTicket(client, "Payout").RequireSuccess()
	postTicket(client, "Payout").RequireSuccess()

	assert.Len(t, server.WaitForMail(server.Config.SupportEmail), 1)
}

func TestBlankSubjectIsAFieldError(t *testing.T) {
	_, store := startStore(t)

	postTicket(store.AsRetailer, "  ").RequireFieldError("subject", "required")
}

func TestEleventhTicketIsRefusedUntilAnHourHasPassed(t *testing.T) {
	server, store := startStore(t)
	for range 10 {
		postTicket(store.AsRetailer, "Payout").RequireSuccess()
	}

	postTicket(store.AsRetailer, "Payout").RequireError(http.StatusTooManyRequests, "too_many_tickets")
	server.AdvanceClock(time.Hour)
	store.AsRetailer.RefreshToken()
	postTicket(store.AsRetailer, "Payout").RequireSuccess()
}
