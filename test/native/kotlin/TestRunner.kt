import kotlin.system.exitProcess

// JUnit would need a dependency manager, and these tests must run with only kotlinc and java.

private var passCount = 0
private var failureCount = 0

fun test(name: String, body: () -> Unit) {
    runCatching(body)
        .onSuccess { passCount++ }
        .onFailure { error ->
            failureCount++
            println("FAIL $name: $error")
        }
}

fun <T> assertEquals(expected: T, actual: T) {
    if (expected != actual) throw AssertionError("expected $expected, received $actual")
}

fun main() {
    runAlarmScheduleTests()
    runAlarmRingingTests()
    runAlarmClockChangeTests()
    runShieldTests()
    runForegroundAppTrackerTests()
    println("$passCount passed, $failureCount failed")
    if (failureCount > 0) exitProcess(1)
}
