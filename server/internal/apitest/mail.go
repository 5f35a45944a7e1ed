package apitest

import (
	"time"

	"github.com/stretchr/testify/require"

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
