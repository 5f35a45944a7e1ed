// Package mail sends email over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"time"

	"gopkg.in/gomail.v2"
)

const (
	sendTimeout     = 20 * time.Second
	implicitTLSPort = "465"
)

// Config locates the SMTP server.
type Config struct {
	Address     string `env:"SMTP_ADDRESS,notEmpty"`
	Username    string `env:"SMTP_USERNAME"`
	Password    string `env:"SMTP_PASSWORD"`
	FromAddress string `env:"MAIL_FROM,notEmpty"`
}

// Message is one email, in text and HTML. ReplyTo is optional.
type Message struct {
	To      string
	ReplyTo string
	Subject string
	Text    string
	HTML    string
}

// Sender sends messages through one SMTP server.
type Sender struct {
	config Config
}

// NewSender returns a sender for config.
func NewSender(config Config) *Sender {
	return &Sender{config: config}
}

// IsValidAddress reports whether address is one bare email address, and therefore safe in a header.
func IsValidAddress(address string) bool {
	parsed, err := netmail.ParseAddress(address)
	return err == nil && parsed.Address == address
}

// SendMessage delivers message. It uses its own connection, because gomail's dialer has no deadline.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	if !IsValidAddress(message.To) || (message.ReplyTo != "" && !IsValidAddress(message.ReplyTo)) {
		return fmt.Errorf("message %q has an invalid To or ReplyTo address", message.Subject)
	}
	content := gomail.NewMessage()
	content.SetAddressHeader("From", s.config.FromAddress, "Pickbay")
	content.SetHeader("To", message.To)
	if message.ReplyTo != "" {
		content.SetHeader("Reply-To", message.ReplyTo)
	}
	content.SetHeader("Subject", message.Subject)
	content.SetBody("text/plain", message.Text)
	content.AddAlternative("text/html", message.HTML)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	client, err := s.openClient(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP_ADDRESS: %w", err)
	}
	err = gomail.Send(gomail.SendFunc(func(from string, _ []string, body io.WriterTo) error {
		return transmitMessage(client, from, message.To, body)
	}), content)
	if err != nil {
		return err
	}
	_ = client.Quit() // The server has accepted the message; a retry would duplicate it.
	return nil
}

// openClient returns a client whose connection closes with ctx. TLS is required off the loopback interface.
func (s *Sender) openClient(ctx context.Context) (*smtp.Client, error) {
	host, port, err := net.SplitHostPort(s.config.Address)
	if err != nil {
		return nil, err
	}
	tcpConnection, err := new(net.Dialer).DialContext(ctx, "tcp", s.config.Address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = tcpConnection.Close() })

	tlsConfig := &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}
	connection := tcpConnection
	if port == implicitTLSPort {
		connection = tls.Client(tcpConnection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	if port != implicitTLSPort && !isLoopback {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, host))
}

func transmitMessage(client *smtp.Client, from, to string, body io.WriterTo) error {
	if err := client.Mail(from); err != nil {
		return err
	}
	if err := client.Rcpt(to); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := body.WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}
