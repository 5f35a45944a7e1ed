package main

import (
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var developmentPackagePattern = regexp.MustCompile(
	`(?m)^(pickbay/server/(dev|bench|faults|internal/apitest)|.*/(miniredis|gofakes3|go-smtp|pgtestdb|testify))(/.*)?$`)

func listDevelopmentDependencies(t *testing.T, packagePath string) []string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", packagePath).Output()
	require.NoError(t, err)
	return developmentPackagePattern.FindAllString(string(output), -1)
}

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	require.Contains(t, listDevelopmentDependencies(t, "pickbay/server/dev"), "github.com/alicebob/miniredis/v2")

	assert.Empty(t, listDevelopmentDependencies(t, "pickbay/server/cmd/pickbay"))
}
