package cluster

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5"
)

// nobodyID is the user that runs PostgreSQL when this process is root, which PostgreSQL refuses.
const nobodyID = 65534

// FindPostgresProgram returns the path of a PostgreSQL program, from POSTGRES_BIN, PATH or Debian's location.
func FindPostgresProgram(name string) string {
	if directory := os.Getenv("POSTGRES_BIN"); directory != "" {
		return filepath.Join(directory, name)
	}
	pathMatch, _ := exec.LookPath(name)
	if debianMatches, _ := filepath.Glob("/usr/lib/postgresql/*/bin/" + name); pathMatch == "" && len(debianMatches) > 0 {
		return debianMatches[len(debianMatches)-1]
	}
	return cmp.Or(pathMatch, name)
}

// GetDatabaseURL returns the URL of the pickbay database for login: postgres, pickbay_owner or pickbay_server.
func (c *Cluster) GetDatabaseURL(login string) string {
	return fmt.Sprintf("postgres://%s@%s/pickbay?sslmode=disable", login, c.Postgres.Address)
}

// startPostgres starts a new PostgreSQL with default settings.
func (c *Cluster) startPostgres(ctx context.Context) error {
	dataDirectory := filepath.Join(c.Directory, "postgres")
	if err := os.Mkdir(dataDirectory, 0o700); err != nil {
		return err
	}
	attributes := &syscall.SysProcAttr{}
	if os.Geteuid() == 0 {
		attributes.Credential = &syscall.Credential{Uid: nobodyID, Gid: nobodyID}
		if err := errors.Join(os.Chmod(c.Directory, 0o711), os.Chown(dataDirectory, nobodyID, nobodyID)); err != nil {
			return err
		}
	}
	newCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(FindPostgresProgram(program), append(arguments, "-D", dataDirectory)...)
		command.Dir, command.SysProcAttr = dataDirectory, attributes
		return command
	}
	if err := runCommand(newCommand("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")); err != nil {
		return err
	}

	address, port := reserveAddress()
	c.Postgres = &Process{
		Address:    address,
		LogPath:    filepath.Join(c.Directory, "postgres.log"),
		newCommand: func() *exec.Cmd { return newCommand("postgres", "-h", "127.0.0.1", "-p", port, "-k", "") },
		checkReady: func(ctx context.Context) error { return c.execAsSuperuser(ctx, "SELECT") },
	}
	return c.Postgres.Start(ctx)
}

// createDatabase creates the roles as docs/operations.md describes them: no login of the server is a superuser.
func (c *Cluster) createDatabase(ctx context.Context) error {
	return c.execAsSuperuser(ctx,
		"CREATE ROLE pickbay_retailer",
		"CREATE ROLE pickbay_picker",
		"CREATE ROLE pickbay_system",
		"CREATE ROLE pickbay_owner LOGIN",
		"CREATE ROLE pickbay_server LOGIN NOINHERIT",
		"GRANT pickbay_retailer, pickbay_picker, pickbay_system TO pickbay_server",
		"CREATE DATABASE pickbay OWNER pickbay_owner",
	)
}

func (c *Cluster) execAsSuperuser(ctx context.Context, statements ...string) error {
	connection, err := pgx.Connect(ctx, strings.Replace(c.GetDatabaseURL("postgres"), "/pickbay?", "/postgres?", 1))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}
