package outbox_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/dev/standin"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/config"
	"pickbay/server/internal/database"
	"pickbay/server/internal/mail"
	"pickbay/server/internal/outbox"
)

const (
	testKind  = outbox.Kind("test")
	recipient = "maria@example.test"
)

func composeGreeting(context.Context, uuid.UUID) (mail.Content, error) {
	return mail.Content{To: recipient, Subject: "Hello", Heading: "Hello", Paragraphs: []string{"<b>Fish & chips</b>"}}, nil
}

func startServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	server := apitest.StartServer(t, options...)
	server.Outbox.RegisterKind(testKind, composeGreeting)
	return server
}

// withoutRedis points the server at a Redis that refuses every command, so only the periodic job sends.
func withoutRedis(t *testing.T) apitest.Option {
	redis := miniredis.RunT(t)
	redis.SetError("ERR unavailable")
	return func(settings *config.Config) { settings.RedisURL = "redis://" + redis.Addr() }
}

// withStoppedSMTP points the server at an SMTP server that has stopped, and returns that server's address.
func withStoppedSMTP(t *testing.T) (option apitest.Option, address string) {
	address, stop, err := new(standin.Mailbox).Listen("127.0.0.1:0")
	require.NoError(t, err)
	stop()
	return func(settings *config.Config) { settings.Mail.Address = address }, address
}

// enqueueMail records a mail in a transaction that ends with transactionErr.
func enqueueMail(t *testing.T, server *apitest.Server, transactionErr error) {
	_, err := database.Write(t.Context(), server.Database, database.NewSystemCaller(uuid.Nil), func(tx *database.Tx) (any, error) {
		require.NoError(t, server.Outbox.EnqueueMail(t.Context(), tx, testKind, uuid.New()))
		return nil, transactionErr
	})
	require.ErrorIs(t, err, transactionErr)
}

func TestTaskSendsTextAndEscapedHTML(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	enqueueMail(t, server, nil)

	messages := server.WaitForMail(recipient)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "<b>Fish & chips</b>")
	assert.Contains(t, messages[0].HTML, "&lt;b&gt;Fish &amp; chips&lt;/b&gt;")
}

func TestRollbackSendsNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	enqueueMail(t, server, errors.New("refused"))

	assert.Empty(t, server.WaitForMail(recipient))
}

func TestObsoleteMailIsDropped(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.Outbox.RegisterKind(testKind, func(context.Context, uuid.UUID) (mail.Content, error) { return mail.Content{}, outbox.ErrObsolete })

	enqueueMail(t, server, nil)

	assert.Empty(t, server.WaitForMail(recipient))
}

func TestTwoInstancesWithoutRedisSendEachMailOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t, withoutRedis(t))
	peer := server.StartPeer()
	peer.Outbox.RegisterKind(testKind, composeGreeting)
	for range 10 {
		enqueueMail(t, server, nil)
	}

	var group sync.WaitGroup
	group.Go(func() { server.AdvanceClock(0) })
	group.Go(func() { peer.AdvanceClock(0) })
	group.Wait()

	assert.Len(t, server.WaitForMail(recipient), 10)
}

func TestFailedMailIsRetriedAfterADelay(t *testing.T) {
	t.Parallel()
	smtpOption, smtpAddress := withStoppedSMTP(t)
	server := startServer(t, withoutRedis(t), smtpOption)
	enqueueMail(t, server, nil)
	server.AdvanceClock(0)
	_, stop, err := server.Mailbox.Listen(smtpAddress)
	require.NoError(t, err)
	t.Cleanup(stop)

	server.AdvanceClock(29 * time.Second)
	require.Empty(t, server.Mailbox.ListMessages())
	server.AdvanceClock(time.Second)

	assert.Len(t, server.WaitForMail(recipient), 1)
}

func TestMailThatFailsForThreeDaysIsDropped(t *testing.T) {
	t.Parallel()
	smtpOption, _ := withStoppedSMTP(t)
	server := startServer(t, withoutRedis(t), smtpOption)
	enqueueMail(t, server, nil)

	server.AdvanceClock(71 * time.Hour)
	require.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM mail_outbox"))
	server.AdvanceClock(time.Hour)

	assert.Zero(t, apitest.QueryValue[int](server, "SELECT count(*) FROM mail_outbox"))
}
