// Package standin runs in-process Redis, SMTP and S3 servers, so the production clients run unchanged in development.
package standin

import (
	"crypto/rand"
	"fmt"
	"maps"
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/spf13/afero"
)

const bucketName = "pickbay"

// Services holds the running stand-ins.
type Services struct {
	// Environment is the given environment, completed with the stand-ins' addresses and other defaults.
	Environment map[string]string
	// Mailbox holds the mail that the SMTP stand-in has received.
	Mailbox *Mailbox
	closers []func()
}

// StartServices starts a stand-in for each service whose address environment lacks. Objects go to objectFiles.
func StartServices(environment map[string]string, objectFiles afero.Fs) (*Services, error) {
	services := &Services{Mailbox: &Mailbox{}, Environment: map[string]string{
		"TOKEN_SECRET":  rand.Text() + rand.Text(),
		"MAIL_FROM":     "no-reply@pickbay.test",
		"SUPPORT_EMAIL": "support@pickbay.test",
		"S3_BUCKET":     bucketName,
		"S3_ACCESS_KEY": "stand-in",
		"S3_SECRET_KEY": "stand-in",
	}}
	maps.Copy(services.Environment, environment)

	starters := map[string]func() (address string, err error){
		"REDIS_URL":    services.startRedis,
		"SMTP_ADDRESS": services.startSMTP,
		"S3_URL":       func() (string, error) { return services.startS3(objectFiles) },
	}
	for variable, start := range starters {
		if environment[variable] != "" {
			continue
		}
		address, err := start()
		if err != nil {
			services.Close()
			return nil, fmt.Errorf("start stand-in for %s: %w", variable, err)
		}
		services.Environment[variable] = address
	}
	return services, nil
}

// Close stops the stand-ins.
func (s *Services) Close() {
	for _, closeService := range s.closers {
		closeService()
	}
}

func (s *Services) startRedis() (string, error) {
	server, err := miniredis.Run()
	if err != nil {
		return "", err
	}
	s.closers = append(s.closers, server.Close)
	return "redis://" + server.Addr(), nil
}

func (s *Services) startSMTP() (string, error) {
	address, stop, err := s.Mailbox.Listen("127.0.0.1:0")
	if err != nil {
		return "", err
	}
	s.closers = append(s.closers, stop)
	return address, nil
}

func (s *Services) startS3(files afero.Fs) (string, error) {
	backend, err := s3afero.SingleBucket(bucketName, files, nil)
	if err != nil {
		return "", err
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	s.closers = append(s.closers, server.Close)
	return server.URL, nil
}
