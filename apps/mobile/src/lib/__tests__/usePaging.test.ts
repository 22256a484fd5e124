import { act, renderHook } from "@testing-library/react-native";

import { usePaging } from "../usePaging";

test("an end reached during a refresh loads one page when the refresh is over", async () => {
    const fetchNextPage = jest.fn();
    const { rerender, result } = renderHook(
        ({ isFetching, rows }) =>
            usePaging({ fetchNextPage, hasNextPage: true, isFetching }, rows),
        { initialProps: { isFetching: true, rows: 17 } },
    );

    await act(() => result.current());
    expect(fetchNextPage).not.toHaveBeenCalled();

    rerender({ isFetching: false, rows: 17 });
    rerender({ isFetching: true, rows: 17 });
    rerender({ isFetching: false, rows: 34 });
    expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
