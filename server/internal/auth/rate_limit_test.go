package auth_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/config"
)

// Documentation addresses, which appear only in X-Forwarded-For.
const (
	storeAddress    = "192.0.2.1"
	strangerAddress = "198.51.100.1"
)

// limitFixture is a server that trusts X-Forwarded-For, with a retailer who signs in to it.
type limitFixture struct {
	t      *testing.T
	server *apitest.Server
	store  *apitest.Store
}

func startLimitFixture(t *testing.T, options ...apitest.Option) limitFixture {
	t.Parallel()
	trustLoopback := func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }
	server := apitest.StartServer(t, append([]apitest.Option{trustLoopback}, options...)...)
	return limitFixture{t: t, server: server, store: server.CreateStore(fixture.Options{})}
}

func (f limitFixture) postLoginFrom(address string, login api.LoginRequest) apitest.Response {
	login.Role = api.AccountRoleRetailer
	body, err := json.Marshal(login)
	require.NoError(f.t, err)
	client := f.server.NewClient("")
	request := client.NewRequest(http.MethodPost, "/auth/login", body)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", address)
	return client.SendRequest(request)
}

func (f limitFixture) signInFrom(address string, deviceTokens ...string) apitest.Response {
	return f.postLoginFrom(address, api.LoginRequest{Email: f.store.Retailer.Email, Password: f.store.Retailer.Password, DeviceTokens: deviceTokens})
}

func (f limitFixture) failSignIns(count int, address string, deviceTokens ...string) {
	for range count {
		f.postLoginFrom(address, api.LoginRequest{Email: f.store.Retailer.Email, Password: "wrong", DeviceTokens: deviceTokens}).
			RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func (f limitFixture) exhaustAccountLimit() {
	for index := range 5 {
		f.failSignIns(10, fmt.Sprintf("198.51.100.%d", index+1))
	}
}

func requireRateLimited(response apitest.Response) api.ErrorBody {
	return response.RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestNineFailuresStillAdmitTheCorrectPassword(t *testing.T) {
	f := startLimitFixture(t)

	f.failSignIns(9, storeAddress)

	f.signInFrom(storeAddress).RequireSuccess()
}

func TestTenFailuresBlockFor15Minutes(t *testing.T) {
	f := startLimitFixture(t)
	f.failSignIns(10, storeAddress)

	f.server.Clock.Advance(12 * time.Minute)
	assert.EqualValues(t, 3, requireRateLimited(f.signInFrom(storeAddress)).Params["retryAfterMinutes"])
	f.server.Clock.Advance(3 * time.Minute)

	f.signInFrom(storeAddress).RequireSuccess()
}

func TestTenFailuresDoNotBlockAnotherAddress(t *testing.T) {
	f := startLimitFixture(t)

	f.failSignIns(10, strangerAddress)

	f.signInFrom(storeAddress).RequireSuccess()
}

func TestAddressesInOneIPv6NetworkShareALimit(t *testing.T) {
	f := startLimitFixture(t)

	f.failSignIns(10, "2001:db8::1")

	requireRateLimited(f.signInFrom("2001:db8::2"))
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	f := startLimitFixture(t, func(settings *config.Config) { settings.TrustedProxies = nil })

	f.failSignIns(10, strangerAddress)

	requireRateLimited(f.signInFrom(storeAddress))
}

func TestFiftyFailuresOfAnAccountBlockUnknownDevices(t *testing.T) {
	f := startLimitFixture(t)

	f.exhaustAccountLimit()

	requireRateLimited(f.signInFrom(storeAddress))
}

func TestHundredFailuresOfAnAddressBlockEveryAccount(t *testing.T) {
	f := startLimitFixture(t)

	for index := range 100 {
		f.postLoginFrom(strangerAddress, api.LoginRequest{Email: fmt.Sprintf("user%d@example.test", index), Password: "wrong"}).
			RequireError(http.StatusUnauthorized, "invalid_credentials")
	}

	requireRateLimited(f.signInFrom(strangerAddress))
}

func TestStrangersNeverBlockAKnownDevice(t *testing.T) {
	f := startLimitFixture(t)

	f.exhaustAccountLimit()

	f.signInFrom(strangerAddress, f.store.AsPicker.Session.DeviceToken, f.store.AsRetailer.Session.DeviceToken).RequireSuccess()
}

func TestDeviceTokenOfAnotherAccountIsIgnored(t *testing.T) {
	f := startLimitFixture(t)

	f.failSignIns(10, storeAddress)

	requireRateLimited(f.signInFrom(storeAddress, f.store.AsPicker.Session.DeviceToken))
}

func TestKnownDeviceIsBlockedByItsOwnFailures(t *testing.T) {
	f := startLimitFixture(t)
	deviceToken := f.store.AsRetailer.Session.DeviceToken

	f.failSignIns(10, storeAddress, deviceToken)

	requireRateLimited(f.signInFrom(storeAddress, deviceToken))
}

func TestPasswordResetClearsTheFailures(t *testing.T) {
	f := startLimitFixture(t)
	f.failSignIns(10, storeAddress)

	f.server.RedeemLink(requestResetToken(f.server, f.store.Retailer.Email), f.store.Retailer.Password).RequireSuccess()

	f.signInFrom(storeAddress).RequireSuccess()
}

func TestTwoInstancesWithoutRedisAnswerTenOfThirtyParallelFailures(t *testing.T) {
	redis := miniredis.RunT(t)
	redis.SetError("ERR unavailable")
	f := startLimitFixture(t, func(settings *config.Config) { settings.RedisURL = "redis://" + redis.Addr() })
	instances := []*apitest.Server{f.server, f.server.StartPeer()}

	var answeredCount atomic.Int32
	var group sync.WaitGroup
	for index := range 30 {
		group.Go(func() {
			if postLogin(instances[index%2], f.store.Retailer.Email, "wrong", "retailer").Status != http.StatusTooManyRequests {
				answeredCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 10, answeredCount.Load())
}

func TestFourthResetRequestIsRefusedWhetherOrNotTheAccountExists(t *testing.T) {
	server, store := startServerWithStore(t)

	for _, email := range []string{store.Retailer.Email, "nobody@example.test"} {
		for range 3 {
			postReset(server, email).RequireSuccess()
		}
		postReset(server, email).RequireError(http.StatusTooManyRequests, "too_many_mails")
	}
}
