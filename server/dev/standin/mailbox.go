package standin

import (
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Mail is one received message.
type Mail struct {
	To      string `json:"to"`
	ReplyTo string `json:"replyTo"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

var linkTokenPattern = regexp.MustCompile(`#token=(\w+)`)

// GetLinkToken returns the token of the mail's invite or reset link, or "" if it has none.
func (m Mail) GetLinkToken() string {
	if match := linkTokenPattern.FindStringSubmatch(m.Text); match != nil {
		return match[1]
	}
	return ""
}

// Mailbox keeps every message that its SMTP server receives.
type Mailbox struct {
	mutex    sync.Mutex
	messages []Mail
}

// Listen serves SMTP on address, and returns the bound address and a function that stops the server.
func (m *Mailbox) Listen(address string) (boundAddress string, stop func(), err error) {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", address)
	if err != nil {
		return "", nil, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{m}, nil }))
	go func() { _ = server.Serve(listener) }()
	return listener.Addr().String(), func() { _, _ = server.Close(), listener.Close() }, nil
}

// ListMessages returns the received messages, oldest first.
func (m *Mailbox) ListMessages() []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Mail{}, m.messages...)
}

type smtpSession struct {
	mailbox *Mailbox
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	message, err := parseMail(reader)
	if err != nil {
		return err
	}
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.messages = append(s.mailbox.messages, message)
	return nil
}

func parseMail(reader io.Reader) (Mail, error) {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return Mail{}, err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	_, parameters, typeErr := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err := errors.Join(subjectErr, typeErr); err != nil {
		return Mail{}, err
	}

	result := Mail{To: message.Header.Get("To"), ReplyTo: message.Header.Get("Reply-To"), Subject: subject}
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return result, nil
		}
		if err != nil {
			return Mail{}, err
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return Mail{}, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			result.HTML = string(content)
		} else {
			result.Text = string(content)
		}
	}
}
