package config_test

import (
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/internal/config"
)

func TestEverySettingIsDocumented(t *testing.T) {
	page, err := os.ReadFile("../../../docs/configuration.md")
	require.NoError(t, err)
	settings, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)
	require.NotEmpty(t, settings)

	for _, setting := range settings {
		assert.Contains(t, string(page), "`"+setting.Key+"`")
	}
}
