package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestBinary_DependsOnNothingUnderDev(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "kinbell.app/server/internal/app\n")
	require.NotContains(t, string(dependencies), "kinbell.app/server/dev")
}

func TestServe_RefusesToStartWithoutSecrets(t *testing.T) {
	t.Setenv("JWT_SECRET", "")

	require.ErrorContains(t, run(t.Context(), nil), "JWT_SECRET is required")
}

func TestRun_UnknownSubcommandReturnsUsage(t *testing.T) {
	require.ErrorContains(t, run(t.Context(), []string{"publish-terms", "2"}), "usage:")
}

func TestPublishTerms_NeedsOnlyTheDatabaseURL(t *testing.T) {
	server := apptest.StartServer(t)
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	path := filepath.Join(t.TempDir(), "terms.md")
	require.NoError(t, os.WriteFile(path, []byte("New terms.\n"), 0o600))

	require.NoError(t, run(t.Context(), []string{"publish-terms", "2", path}))

	terms := apptest.Decode[api.Terms](server.Request("GET", "/terms", nil, nil))
	require.Equal(t, "2", terms.Version)
	require.Equal(t, "New terms.", terms.Body)
}
