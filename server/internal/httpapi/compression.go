package httpapi

import (
	"net/http"
	"strings"

	"github.com/klauspost/compress/gzhttp"
)

// compressProductLists compresses the only responses that reach megabytes. The event stream must not be compressed.
func compressProductLists(handler http.Handler) http.Handler {
	compressingHandler := gzhttp.GzipHandler(handler)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodGet && strings.HasSuffix(request.URL.Path, "/products") {
			compressingHandler.ServeHTTP(writer, request)
		} else {
			handler.ServeHTTP(writer, request)
		}
	})
}
