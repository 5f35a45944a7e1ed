package httpapi

import (
	"embed"
	"net/http"

	"github.com/gin-gonic/gin"
)

//go:embed accountpage
var accountPageFiles embed.FS

// registerAccountPages serves the static page that invite and reset links open.
func registerAccountPages(engine *gin.Engine) {
	routes := engine.Group("/account", setAccountPageHeaders)
	for path, fileName := range map[string]string{
		"/invite":   "page.html",
		"/reset":    "page.html",
		"/page.css": "page.css",
		"/page.js":  "page.js",
	} {
		routes.StaticFileFS(path, "accountpage/"+fileName, http.FS(accountPageFiles))
	}
}

func setAccountPageHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy",
		"default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
