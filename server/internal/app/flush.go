package app

import "context"

// FlushChanges tells running instances about the writes of an App that does not Serve, such as an operator command.
// If Redis is down they notice the writes at their next ping, so a failure is only logged.
func (a *App) FlushChanges(ctx context.Context) {
	if err := a.broker.Flush(ctx); err != nil {
		a.Logger.Warn("publish to Redis failed; running instances notice the change at their next ping", "error", err)
	}
}
