// Package objectstore keeps files in an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

const requestTimeout = 10 * time.Second

// ErrNotFound means that no object has the key.
var ErrNotFound = errors.New("object does not exist")

// IsUnavailable reports whether err means that a request got no response, or a 5xx from the store or its proxy.
func IsUnavailable(err error) bool {
	if response, ok := errors.AsType[minio.ErrorResponse](err); ok {
		return response.StatusCode >= http.StatusInternalServerError
	}
	_, isTransportError := errors.AsType[*url.Error](err)
	return isTransportError
}

// Config locates the bucket.
type Config struct {
	URL       url.URL `env:"S3_URL,notEmpty"`
	Region    string  `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket    string  `env:"S3_BUCKET,notEmpty"`
	AccessKey string  `env:"S3_ACCESS_KEY,notEmpty"`
	SecretKey string  `env:"S3_SECRET_KEY,notEmpty"`
}

// Bucket reads and writes whole objects.
type Bucket struct {
	client *minio.Client
	name   string
}

// NewBucket returns a client of the bucket in config, without contacting it.
func NewBucket(config Config) (*Bucket, error) {
	client, err := minio.New(config.URL.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKey, config.SecretKey, ""),
		Secure:     config.URL.Scheme == "https",
		Region:     config.Region,
		MaxRetries: 2,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_URL: %w", err)
	}
	return &Bucket{client: client, name: config.Bucket}, nil
}

// PutObject stores content under key.
func (b *Bucket) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, b.name, key, bytes.NewReader(content), int64(len(content)),
		minio.PutObjectOptions{ContentType: contentType, DisableMultipart: true})
	return err
}

// GetObject returns the content under key, or ErrNotFound.
func (b *Bucket) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, b.name, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, ErrNotFound
	}
	return content, err
}

// DeleteObject removes the object under key, if there is one.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return b.client.RemoveObject(ctx, b.name, key, minio.RemoveObjectOptions{})
}
