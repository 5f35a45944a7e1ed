// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"pickbay/server/internal/mail"
	"pickbay/server/internal/objectstore"
)

const minSecretLength = 32

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string `env:"REDIS_NAMESPACE" envDefault:"pickbay"`

	TokenSecret       string `env:"TOKEN_SECRET,notEmpty"`
	MarketplaceAPIKey string `env:"MARKETPLACE_API_KEY,notEmpty"`
	PasswordHashCost  int    `env:"PASSWORD_HASH_COST" envDefault:"12"`

	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`
	Mail         mail.Config
	Objects      objectstore.Config
}

// Parse reads a Config from environment variables, and refuses a missing or short secret.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.TokenSecret) < minSecretLength || len(config.MarketplaceAPIKey) < minSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET and MARKETPLACE_API_KEY must each have at least %d characters", minSecretLength)
	}
	return config, nil
}
