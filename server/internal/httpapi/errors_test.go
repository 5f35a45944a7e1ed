package httpapi

import (
	"context"
	"fmt"
	"io/fs"
	"net"
	"net/http"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func getResponseStatus(err error) int {
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	respondWithError(c, fmt.Errorf("handle request: %w", err))
	return recorder.Code
}

func TestResetConnectionIsUnavailable(t *testing.T) {
	assert.Equal(t, http.StatusServiceUnavailable, getResponseStatus(&net.OpError{Op: "read", Err: syscall.ECONNRESET}))
}

func TestTimeoutIsUnavailable(t *testing.T) {
	assert.Equal(t, http.StatusServiceUnavailable, getResponseStatus(context.DeadlineExceeded))
}

func TestFileErrorIsInternal(t *testing.T) {
	assert.Equal(t, http.StatusInternalServerError, getResponseStatus(&fs.PathError{Op: "open", Path: "upload", Err: syscall.EROFS}))
}
