import app.whitenoisefocus.domain.blocking.BlockPlan
import app.whitenoisefocus.domain.blocking.BlockText
import app.whitenoisefocus.domain.blocking.BlockWindow
import app.whitenoisefocus.domain.blocking.ScreenState
import app.whitenoisefocus.domain.blocking.Shield
import app.whitenoisefocus.domain.blocking.getRemainingDismissDelaySec
import app.whitenoisefocus.domain.blocking.getRequiredShield

private val GENTLE_PLAN = BlockPlan(
    sessionId = "session",
    isDismissible = true,
    packageNames = setOf("video", "chat", "dialer"),
    windows = listOf(BlockWindow(100, 200), BlockWindow(300, 400)),
    dismissDelaySec = 10,
    text = BlockText("", "", "", "", "", "", "", ""),
)

private fun createScreen(vararg foregroundPackageNames: String) =
    ScreenState(foregroundPackageNames.toSet(), setOf("dialer"), isCallActive = false, isAlarmRinging = false)

private fun getShieldedPackage(
    screen: ScreenState = createScreen("video"),
    nowSec: Long = 150,
    plan: BlockPlan = GENTLE_PLAN,
    dismissedShields: Set<Shield> = emptySet(),
): String? = getRequiredShield(plan, screen, dismissedShields, nowSec)?.packageName

fun runShieldTests() {
    val dismissedVideo = setOf(Shield("session", windowEndSec = 200, "video"))

    test("windows include their start and exclude their end") {
        val shieldedTimes = listOf(99L, 100, 199, 200, 299, 300, 399, 400).filter {
            getShieldedPackage(nowSec = it) != null
        }
        assertEquals(listOf(100L, 199, 300, 399), shieldedTimes)
    }

    test("the next boundary is the next start or end of a window") {
        assertEquals(
            listOf(100L, 200, 300, 400, null),
            listOf(0L, 100, 200, 399, 400).map(GENTLE_PLAN::getNextBoundarySec),
        )
    }

    test("an app that is not selected has no shield") {
        assertEquals(null, getShieldedPackage(createScreen("notes")))
    }

    test("a selected app in split screen has a shield") {
        assertEquals("chat", getShieldedPackage(createScreen("notes", "chat")))
    }

    test("a protected app has no shield even if it is selected") {
        assertEquals(null, getShieldedPackage(createScreen("dialer")))
    }

    test("no shield covers a call") {
        assertEquals(null, getShieldedPackage(createScreen("chat").copy(isCallActive = true)))
    }

    test("no shield covers a ringing alarm") {
        assertEquals(null, getShieldedPackage(createScreen("chat").copy(isAlarmRinging = true)))
    }

    test("a dismissed app opens") {
        assertEquals(null, getShieldedPackage(dismissedShields = dismissedVideo))
    }

    test("a dismissal does not open other apps") {
        assertEquals("chat", getShieldedPackage(createScreen("video", "chat"), dismissedShields = dismissedVideo))
    }

    test("a dismissal ends with its window") {
        assertEquals("video", getShieldedPackage(nowSec = 300, dismissedShields = dismissedVideo))
    }

    test("a dismissal does not apply to another session") {
        val plan = GENTLE_PLAN.copy(sessionId = "other")
        assertEquals("video", getShieldedPackage(plan = plan, dismissedShields = dismissedVideo))
    }

    test("a dismissal does not apply to Firm or Locked") {
        val plan = GENTLE_PLAN.copy(isDismissible = false)
        assertEquals("video", getShieldedPackage(plan = plan, dismissedShields = dismissedVideo))
    }

    test("the countdown reaches 0 only after the whole delay") {
        val delays = listOf(0L, 999, 9_999, 10_000, 60_000).map { getRemainingDismissDelaySec(GENTLE_PLAN, it) }
        assertEquals(listOf(10L, 10, 1, 0, 0), delays)
    }
}
