package apitest

import (
	"time"

	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/standin"
)

const (
	mailTimeout      = 20 * time.Second
	mailPollInterval = 10 * time.Millisecond
)

// WaitForMail waits until the outbox is empty, and returns all mail that address has received, oldest first.
func (s *Server) WaitForMail(address string) []standin.Mail {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return QueryValue[int](s, "SELECT count(*) FROM mail_outbox") == 0 },
		mailTimeout, mailPollInterval, "mail_outbox is not empty")
	var messages []standin.Mail
	for _, message := range s.Mailbox.ListMessages() {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}

// WaitForLinkToken returns the token of the invite or reset link in the latest mail to address.
func (s *Server) WaitForLinkToken(address string) string {
	s.t.Helper()
	messages := s.WaitForMail(address)
	require.NotEmpty(s.t, messages, "%s has received no mail", address)
	token := messages[len(messages)-1].GetLinkToken()
	require.NotEmpty(s.t, token, "the latest mail to %s has no link", address)
	return token
}

// RedeemLink sets password through the link of token.
func (s *Server) RedeemLink(token, password string) Response {
	return s.NewClient("").Post("/auth/link/redeem", api.AccountLinkRedemption{Token: token, Password: password})
}
